import { Platform } from 'react-native';

import type { PlatformSignIn } from '../platformSignIn';
import { createAppleSignIn } from './appleSignIn';
import { createGoogleSignIn } from './googleSignIn';

interface PlatformSignInOptions {
  googleWebClientId: string | undefined;
}

export function createPlatformSignIn({ googleWebClientId }: PlatformSignInOptions): PlatformSignIn {
  return Platform.OS === 'ios' ? createAppleSignIn() : createGoogleSignIn(googleWebClientId);
}
