import { useRef, useState } from 'react';

import { useLocale } from '../i18n/useLocale';
import { useAppDispatch } from '../state/hooks';
import type { AccountFailure } from './accountFailure';
import { requestCode, signInWithCode, signInWithPlatform, type AccountThunk } from './session';
import { CODE_LENGTH, parseEmail } from './signInInput';

export type SignInRequest = 'sendCode' | 'verifyCode' | 'platform';

export interface SignInForm {
  emailText: string;
  /** The address that a code was sent to; null while the player is still entering it. */
  codeRecipient: string | null;
  code: string;
  isCodeResent: boolean;
  pendingRequest: SignInRequest | null;
  error: { request: SignInRequest; failure: AccountFailure } | null;
  changeEmailText: (text: string) => void;
  returnToEmail: () => void;
  sendCode: () => void;
  /** Submits the code once it is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  submitPlatformSignIn: () => void;
}

/** The state of the sign-in form. It sends one request at a time. */
export function useSignInForm(): SignInForm {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const [emailText, setEmailText] = useState('');
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [isCodeResent, setIsCodeResent] = useState(false);
  const [pendingRequest, setPendingRequest] = useState<SignInRequest | null>(null);
  const [error, setError] = useState<SignInForm['error']>(null);
  // A second tap can arrive before `pendingRequest` has rendered.
  const isBusyRef = useRef(false);

  async function sendRequest(request: SignInRequest, thunk: AccountThunk): Promise<boolean> {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    setPendingRequest(request);
    setError(null);
    const failure = await dispatch(thunk);
    isBusyRef.current = false;
    setPendingRequest(null);
    if (failure !== null) setError({ request, failure });
    return failure === null;
  }

  async function sendCode(): Promise<void> {
    const email = parseEmail(emailText);
    if (email === null) {
      setError({ request: 'sendCode', failure: { code: 'invalidEmail' } });
    } else if (await sendRequest('sendCode', requestCode(email, locale))) {
      setIsCodeResent(codeRecipient !== null);
      setCodeRecipient(email);
      setCode('');
    }
  }

  function verifyCode(digits: string): void {
    if (codeRecipient === null || digits.length < CODE_LENGTH) {
      setError({ request: 'verifyCode', failure: { code: 'incompleteCode' } });
    } else {
      void sendRequest('verifyCode', signInWithCode(codeRecipient, digits));
    }
  }

  return {
    emailText,
    codeRecipient,
    code,
    isCodeResent,
    pendingRequest,
    error,
    changeEmailText(text) {
      setEmailText(text);
      setError(null);
    },
    returnToEmail() {
      setCodeRecipient(null);
      setError(null);
    },
    sendCode: () => void sendCode(),
    changeCode(nextCode) {
      if (nextCode === code || isBusyRef.current) return;
      setCode(nextCode);
      setError(null);
      if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    },
    submitCode: () => verifyCode(code),
    submitPlatformSignIn: () => void sendRequest('platform', signInWithPlatform()),
  };
}
