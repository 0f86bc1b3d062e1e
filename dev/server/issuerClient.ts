import type { PlatformCredential } from '../../src/services/api/api';
import type { PlatformIdentity } from '../api/fakeServer';

/** Asks the local token issuer for a credential that the local server accepts once. */
export async function requestCredential(
  issuerUrl: string,
  { provider, subject, email = '' }: PlatformIdentity,
): Promise<PlatformCredential> {
  const query = new URLSearchParams({ provider, subject, email });
  const response = await fetch(`${issuerUrl}/credential?${query}`, { method: 'POST' });
  if (!response.ok) throw new Error(`The token issuer returned status ${response.status}.`);
  return (await response.json()) as PlatformCredential;
}
