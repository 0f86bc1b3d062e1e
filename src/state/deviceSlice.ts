import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LOCALE, type Locale } from '../i18n/locales';

export interface DeviceState {
  /** The supported locale that best matches the device's languages. */
  locale: Locale;
}

const initialState: DeviceState = { locale: DEFAULT_LOCALE };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceLocaleDetected(device, action: PayloadAction<Locale>) {
      device.locale = action.payload;
    },
  },
  selectors: {
    selectDeviceLocale: (device) => device.locale,
  },
});

export const { deviceLocaleDetected } = deviceSlice.actions;
export const { selectDeviceLocale } = deviceSlice.selectors;
