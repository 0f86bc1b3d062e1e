import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { ExportedConfig } from 'expo/config-plugins';

import withAndroidBackupRules from '../plugins/withAndroidBackupRules';

interface NativeFiles {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { manifest: { manifest: { application: { $: Record<string, string> }[] } } };
}

/** Runs the config plugins without writing the native projects. */
function introspectNativeFiles(): NativeFiles {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectNativeFiles();
const androidApplication = android.manifest.manifest.application[0].$;

test('iOS backups include the saved game', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('iOS has no entitlement besides Sign in with Apple', () => {
  expect(Object.keys(ios.entitlements)).toEqual(['com.apple.developer.applesignin']);
});

test('the Android manifest references the backup rules', () => {
  expect(androidApplication).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('Android device transfer includes the database and excludes the session token', async () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'daystone-android-'));
  try {
    const config: ExpoConfig = { name: 'Daystone', slug: 'daystone' };
    const { mods }: ExportedConfig = withAndroidBackupRules(config);
    const modRequest = {
      platformProjectRoot: projectDirectory,
      nextMod: (result: unknown) => result,
    };
    await mods?.android?.dangerous?.({ ...config, modRequest } as never);

    const rulesPath = path.join(projectDirectory, 'app/src/main/res/xml/data_extraction_rules.xml');
    const transferRules = readFileSync(rulesPath, 'utf8').split('<device-transfer>')[1];
    expect(transferRules).toContain('<include domain="database" path="." />');
    expect(transferRules).toContain('<exclude domain="sharedpref" path="SecureStore.xml" />');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
});

test('Android treats the app as a game', () => {
  expect(androidApplication['android:appCategory']).toBe('game');
});
