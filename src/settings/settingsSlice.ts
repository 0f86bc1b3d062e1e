import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LOCALES, type Locale } from '../i18n/locales';
import { selectDeviceLocale, type DeviceState } from '../state/deviceSlice';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const settingsSchema = z.object({
  /** Null follows the device's language. */
  locale: z.enum(LOCALES).nullable(),
  theme: z.enum(THEME_PREFERENCES),
  haptics: z.boolean(),
  showsArabicDigits: z.boolean(),
  /** 'HH:mm', or null while the daily reminder is off. */
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable(),
  trackingAllowed: z.boolean(),
  isLeftHanded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  locale: null,
  theme: 'system',
  haptics: true,
  showsArabicDigits: true,
  reminderTime: null,
  trackingAllowed: false,
  isLeftHanded: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectThemePreference: (settings) => settings.theme,
    selectIsHapticsEnabled: (settings) => settings.haptics,
    selectShowsArabicDigits: (settings) => settings.showsArabicDigits,
    selectReminderTime: (settings) => settings.reminderTime,
    selectIsTrackingAllowed: (settings) => settings.trackingAllowed,
    selectIsLeftHanded: (settings) => settings.isLeftHanded,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const {
  selectSettings,
  selectThemePreference,
  selectIsHapticsEnabled,
  selectShowsArabicDigits,
  selectReminderTime,
  selectIsTrackingAllowed,
  selectIsLeftHanded,
} = settingsSlice.selectors;

/** Returns the locale in use: the player's choice, or else the device's. */
export function selectLocale(state: { settings: Settings; device: DeviceState }): Locale {
  return state.settings.locale ?? selectDeviceLocale(state);
}
