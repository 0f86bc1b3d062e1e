import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';

import { createAppleSignIn } from './appleSignIn';
import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

describe('Apple', () => {
  const appleCredential: AppleAuthenticationCredential = {
    user: 'subject',
    state: null,
    fullName: null,
    email: null,
    realUserStatus: 1,
    identityToken: 'id-token',
    authorizationCode: 'code',
  };

  it('gives Apple the digest of the nonce, and the server the nonce', async () => {
    jest.mocked(signInAsync).mockResolvedValue(appleCredential);
    expect(await createAppleSignIn().requestCredential()).toEqual({
      kind: 'success',
      credential: {
        provider: 'apple',
        idToken: 'id-token',
        nonce: 'nonce',
        authorizationCode: 'code',
      },
    });
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'SHA-256(nonce)' }));
  });

  it.each([
    ['ERR_REQUEST_CANCELED', 'cancelled'],
    ['ERR_REQUEST_FAILED', 'failed'],
  ])('maps the error %s to "%s"', async (code, kind) => {
    jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
    expect(await createAppleSignIn().requestCredential()).toEqual({ kind });
  });
});

describe('Google', () => {
  const googleSignIn = createGoogleSignIn('client-id');

  it('returns the ID token', async () => {
    const user = { id: '1', email: '', name: null, photo: null, familyName: null, givenName: null };
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({
      type: 'success',
      data: { user, scopes: [], idToken: 'id-token', serverAuthCode: null },
    });
    expect(await googleSignIn.requestCredential()).toEqual({
      kind: 'success',
      credential: { provider: 'google', idToken: 'id-token' },
    });
  });

  it('reports a cancelled dialog', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });
    expect(await googleSignIn.requestCredential()).toEqual({ kind: 'cancelled' });
  });

  it('fails without Play Services', async () => {
    jest.mocked(GoogleSignin.hasPlayServices).mockRejectedValueOnce(new Error('Not available'));
    expect(await googleSignIn.requestCredential()).toEqual({ kind: 'failed' });
  });
});
