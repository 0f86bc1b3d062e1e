import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { asyncStorage } from '../../src/services/adapters/asyncStorage';
import type { DeviceServices } from '../../src/services/adapters/deviceServices';
import { expoLocale } from '../../src/services/adapters/expoLocale';
import { nativeAppState } from '../../src/services/adapters/nativeAppState';
import {
  createSheetTimePicker,
  type TimeInputProps,
} from '../../src/services/adapters/sheetTimePicker';
import { fontFamilies, fontSizes, radii, spacing, useTheme } from '../../src/theme';
import { createSimulatedNotifications, createSimulatedTracking } from './simulatedPermissions';

/** The device services of the browser preview. */
export function createBrowserServices(): DeviceServices {
  return {
    clock: { getNow: () => Date.now() },
    storage: asyncStorage,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure/${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
    },
    haptics: { play: () => undefined },
    appState: nativeAppState,
    locale: expoLocale,
    notifications: createSimulatedNotifications(),
    timePicker: createSheetTimePicker(BrowserTimeInput),
    tracking: createSimulatedTracking(),
    idGenerator: { generateId: () => randomUUID() },
  };
}

function BrowserTimeInput({ time, onChange }: TimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return (
    <input
      type="time"
      aria-label={t('timePicker.title')}
      defaultValue={time}
      onChange={(event) => onChange(event.target.value || time)}
      style={{
        alignSelf: 'center',
        margin: spacing.md,
        padding: spacing.md,
        border: 'none',
        borderRadius: radii.md,
        background: colors.surfaceRaised,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fontFamilies.sansBold,
        fontSize: fontSizes.xxl,
      }}
    />
  );
}
