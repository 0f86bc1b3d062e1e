import { Platform } from 'react-native';

export interface DevOptions {
  /** Empty selects the in-memory fake API. */
  apiUrl: string;
  /** The local stand-in for Apple's and Google's token issuers. */
  issuerUrl: string;
  /** Epoch milliseconds. */
  startTime: number | undefined;
  /** Overrides the device's language. */
  languageTag: string | undefined;
  isPanelHidden: boolean;
}

/** Reads the environment, which the page's URL parameters override in the browser. */
export function readDevOptions(): DevOptions {
  const parameters = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');
  const startTime = Date.parse(parameters.get('startTime') ?? '');
  return {
    apiUrl: parameters.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
    issuerUrl: parameters.get('issuerUrl') ?? process.env.EXPO_PUBLIC_DEV_ISSUER_URL ?? '',
    startTime: Number.isNaN(startTime) ? undefined : startTime,
    languageTag: parameters.get('locale') ?? undefined,
    isPanelHidden: parameters.get('panel') === 'hidden',
  };
}
