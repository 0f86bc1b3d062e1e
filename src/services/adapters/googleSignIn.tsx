import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type {
  PlatformSignIn,
  PlatformSignInButtonProps,
  PlatformSignInResult,
} from '../platformSignIn';

function GoogleButton({ scheme, onPress }: PlatformSignInButtonProps): ReactElement {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={scheme}
      style={styles.button}
      onPress={onPress}
    />
  );
}

/** The library's sign-in call takes no nonce, so the credential has none. */
async function requestCredential(webClientId: string | undefined): Promise<PlatformSignInResult> {
  try {
    GoogleSignin.configure({ webClientId });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    // Without a sign-out, the SDK skips the account picker and returns its cached ID token.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return { kind: 'cancelled' };
    const { idToken } = response.data;
    if (idToken === null) return { kind: 'failed' };
    return { kind: 'success', credential: { provider: 'google', idToken } };
  } catch {
    return { kind: 'failed' };
  }
}

/** `webClientId` is the OAuth client id that the server expects as the ID token's audience. */
export function createGoogleSignIn(webClientId: string | undefined): PlatformSignIn {
  return { Button: GoogleButton, requestCredential: () => requestCredential(webClientId) };
}

const styles = StyleSheet.create({ button: { width: '100%', height: 52 } });
