import type { ComponentType } from 'react';

import type { PlatformCredential } from './api/api';

export type PlatformSignInResult =
  { kind: 'success'; credential: PlatformCredential } | { kind: 'cancelled' } | { kind: 'failed' };

export interface PlatformSignInButtonProps {
  /** Colour scheme of the surrounding screen. */
  scheme: 'light' | 'dark';
  onPress: () => void;
}

/** Sign-in with the device's own account: Apple on iOS, Google on Android. */
export interface PlatformSignIn {
  /** The provider's own button, as its brand guidelines require. */
  Button: ComponentType<PlatformSignInButtonProps>;
  /** Shows the provider's dialog. Never rejects. */
  requestCredential(): Promise<PlatformSignInResult>;
}
