import { z } from 'zod';

import type { SecureStorage } from '../services/secureStorage';
import { profileSchema } from './accountSlice';

const SESSION_KEY = 'daystone.session';

/** The profile is stored with the token, because on iOS only secure storage survives a reinstall. */
const storedSessionSchema = z.object({ token: z.string().min(1), profile: profileSchema });
export type StoredSession = z.infer<typeof storedSessionSchema>;

function parseSession(text: string): StoredSession | null {
  try {
    return storedSessionSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Resolves to null if no valid session is stored. Rejects if secure storage cannot be read. */
export async function readSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  const text = await secureStorage.getItem(SESSION_KEY);
  return text === null ? null : parseSession(text);
}

export function writeSession(secureStorage: SecureStorage, session: StoredSession): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
