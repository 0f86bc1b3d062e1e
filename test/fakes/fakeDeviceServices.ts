import type { MonitoringEventName } from '../../src/services/api/api';
import type { AppState } from '../../src/services/appState';
import type { Clock } from '../../src/services/clock';
import type { DeviceLocale } from '../../src/services/deviceLocale';
import type { HapticEffect, Haptics } from '../../src/services/haptics';
import type { Monitoring, MonitoringDetails } from '../../src/services/monitoring';
import type { SecureStorage } from '../../src/services/secureStorage';
import type { TimePicker } from '../../src/services/timePicker';

/** Noon on 14 January 2027, in the time zone of the test run. */
export const DEFAULT_TEST_TIME = new Date(2027, 0, 14, 12).getTime();

export interface FakeClock extends Clock {
  setNow(now: number): void;
  advance(durationMs: number): void;
}

export function createFakeClock(initialTime = DEFAULT_TEST_TIME): FakeClock {
  let currentTime = initialTime;
  return {
    getNow: () => currentTime,
    setNow(now) {
      currentTime = now;
    },
    advance(durationMs) {
      currentTime += durationMs;
    },
  };
}

export interface FakeAppState extends AppState {
  pause(): void;
  resume(): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(isActive: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pause: () => listeners.forEach((listener) => listener(false)),
    resume: () => listeners.forEach((listener) => listener(true)),
  };
}

export interface FakeSecureStorage extends SecureStorage {
  readonly items: Map<string, string>;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export interface FakeHaptics extends Haptics {
  readonly playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect) => void playedEffects.push(effect) };
}

export interface FakeLocale extends DeviceLocale {
  languageTags: string[];
}

export function createFakeLocale(): FakeLocale {
  const locale: FakeLocale = {
    languageTags: ['en-US'],
    getLanguageTags: () => locale.languageTags,
  };
  return locale;
}

export interface FakeTimePicker extends TimePicker {
  /** What the player picks. Null cancels. */
  pickedTime: string | null;
}

export function createFakeTimePicker(): FakeTimePicker {
  const picker: FakeTimePicker = { pickedTime: null, pickTime: async () => picker.pickedTime };
  return picker;
}

export interface FakeMonitoring extends Monitoring {
  readonly events: { name: MonitoringEventName; details?: MonitoringDetails }[];
}

export function createFakeMonitoring(): FakeMonitoring {
  const events: FakeMonitoring['events'] = [];
  return { events, reportEvent: (name, details) => void events.push({ name, details }) };
}
