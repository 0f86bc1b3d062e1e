import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { Icon } from '../../src/components';
import type {
  PlatformSignIn,
  PlatformSignInButtonProps,
  PlatformSignInResult,
} from '../../src/services/platformSignIn';
import { fontFamilies, fontSizes, radii, spacing } from '../../src/theme';
import { requestCredential } from '../server/issuerClient';

const TEST_LOGIN =
  Platform.OS === 'android'
    ? ({ provider: 'google', subject: 'dev-player', email: 'player@example.com' } as const)
    : ({ provider: 'apple', subject: 'dev-player', email: 'player@example.com' } as const);

const BUTTON_LABELS = { apple: 'Continue with Apple', google: 'Continue with Google' };

/** Resembles the provider's button, which only a native build can draw. */
function StandInButton({ scheme, onPress }: PlatformSignInButtonProps): ReactElement {
  const [backgroundColor, color] =
    scheme === 'dark' ? ['#FFFFFF', '#000000'] : ['#000000', '#FFFFFF'];
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor, opacity: pressed ? 0.7 : 1 }]}
      testID="platform-sign-in"
    >
      <Icon icon={`logo-${TEST_LOGIN.provider}`} size={20} color={color} />
      <Text style={[styles.label, { color }]}>{BUTTON_LABELS[TEST_LOGIN.provider]}</Text>
    </Pressable>
  );
}

/** Signs one test login in with an ID token from the local issuer at `issuerUrl`. */
export function createDevPlatformSignIn({ issuerUrl }: { issuerUrl?: string }): PlatformSignIn {
  return {
    Button: StandInButton,
    async requestCredential(): Promise<PlatformSignInResult> {
      if (issuerUrl === undefined) return { kind: 'failed' };
      try {
        return { kind: 'success', credential: await requestCredential(issuerUrl, TEST_LOGIN) };
      } catch (error) {
        console.warn(`The token issuer at ${issuerUrl} returned no credential.`, error);
        return { kind: 'failed' };
      }
    },
  };
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
  },
  label: { fontFamily: fontFamilies.sansBold, fontSize: fontSizes.lg },
});
