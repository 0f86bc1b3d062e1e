import { createElement } from 'react';

import type { PlatformSignIn, PlatformSignInResult } from '../../src/services/platformSignIn';

export interface FakePlatformSignIn extends PlatformSignIn {
  /** Sets what `requestCredential` resolves to. The default is a cancelled dialog. */
  setResult(result: PlatformSignInResult): void;
}

export const FAKE_PLATFORM_BUTTON_LABEL = 'Continue with the platform account';

export function createFakePlatformSignIn(): FakePlatformSignIn {
  let currentResult: PlatformSignInResult = { kind: 'cancelled' };
  return {
    // A host element, because logic tests load this file without React Native.
    Button: ({ onPress }) =>
      createElement('View', {
        accessible: true,
        accessibilityRole: 'button',
        accessibilityLabel: FAKE_PLATFORM_BUTTON_LABEL,
        onPress,
      }),
    requestCredential: () => Promise.resolve(currentResult),
    setResult(result) {
      currentResult = result;
    },
  };
}
