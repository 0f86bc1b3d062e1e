import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type {
  PlatformSignIn,
  PlatformSignInButtonProps,
  PlatformSignInResult,
} from '../platformSignIn';

function AppleButton({ scheme, onPress }: PlatformSignInButtonProps): ReactElement {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={14}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

/** Apple receives the digest of the nonce, so the ID token alone is not enough to sign in. */
async function requestCredential(): Promise<PlatformSignInResult> {
  try {
    const nonce = randomUUID();
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (identityToken === null) return { kind: 'failed' };
    return {
      kind: 'success',
      credential: {
        provider: 'apple',
        idToken: identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
      },
    };
  } catch (error) {
    return { kind: isCancellation(error) ? 'cancelled' : 'failed' };
  }
}

export function createAppleSignIn(): PlatformSignIn {
  return { Button: AppleButton, requestCredential };
}

const styles = StyleSheet.create({ button: { width: '100%', height: 52 } });
