import { createHash, generateKeyPairSync, randomUUID, sign, type KeyObject } from 'node:crypto';
import { createServer } from 'node:http';

import type { PlatformCredential, PlatformProvider } from '../../src/services/api/api';
import { closeServer, listenOnPort, LOOPBACK_HOST } from './listen';

const CLIENT_ID = 'daystone-dev';
const TOKEN_LIFETIME_SECONDS = 600;

export interface TokenIssuer {
  port: number;
  /** The server's ordinary provider settings, pointed at this issuer. */
  serverEnvironment: Record<string, string>;
  stop(): Promise<void>;
}

interface SigningKey {
  id: string;
  privateKey: KeyObject;
  publicKey: KeyObject;
}

/** Starts a stand-in for Apple and Google. It signs an ID token for any identity. */
export async function startTokenIssuer(host: string, port: number): Promise<TokenIssuer> {
  const key = { id: randomUUID(), ...generateKeyPairSync('rsa', { modulusLength: 2048 }) };
  const server = createServer((request, response) => {
    const body = createResponseBody(key, new URL(request.url ?? '/', 'http://localhost'));
    response.writeHead(body ? 200 : 404, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(JSON.stringify(body ?? {}));
  });
  const boundPort = await listenOnPort(server, host, port);
  return {
    port: boundPort,
    serverEnvironment: createServerEnvironment(`http://${LOOPBACK_HOST}:${boundPort}`),
    stop: () => {
      server.closeAllConnections();
      return closeServer(server);
    },
  };
}

function createResponseBody(key: SigningKey, url: URL): object | undefined {
  switch (url.pathname) {
    case '/credential':
      return createCredential(key, url.searchParams);
    case '/keys':
      return { keys: [{ ...key.publicKey.export({ format: 'jwk' }), kid: key.id, alg: 'RS256' }] };
    case '/token':
      return { refresh_token: randomUUID() };
    case '/revoke':
      return {};
    default:
      return undefined;
  }
}

function createCredential(key: SigningKey, query: URLSearchParams): PlatformCredential {
  const provider = query.get('provider') === 'apple' ? 'apple' : 'google';
  const email = query.get('email');
  const nonce = randomUUID();
  const idToken = signToken(key, {
    iss: getIssuerName(provider),
    aud: CLIENT_ID,
    sub: query.get('subject'),
    exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    ...(email ? { email, email_verified: true } : {}),
  });
  const authorizationCode = provider === 'apple' ? randomUUID() : undefined;
  return { provider, idToken, nonce, authorizationCode };
}

function signToken(key: SigningKey, claims: object): string {
  const signedPart = [{ alg: 'RS256', kid: key.id }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signedPart), key.privateKey);
  return `${signedPart}.${signature.toString('base64url')}`;
}

function getIssuerName(provider: PlatformProvider): string {
  return `dev-${provider}`;
}

function createServerEnvironment(issuerUrl: string): Record<string, string> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    DAYSTONE_APPLE_CLIENT_IDS: JSON.stringify([CLIENT_ID]),
    DAYSTONE_APPLE_ISSUERS: JSON.stringify([getIssuerName('apple')]),
    DAYSTONE_APPLE_KEY_SET_URL: `${issuerUrl}/keys`,
    DAYSTONE_APPLE_TOKEN_URL: `${issuerUrl}/token`,
    DAYSTONE_APPLE_REVOKE_URL: `${issuerUrl}/revoke`,
    DAYSTONE_APPLE_TEAM_ID: 'dev-team',
    DAYSTONE_APPLE_KEY_ID: 'dev-key',
    DAYSTONE_APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    DAYSTONE_GOOGLE_CLIENT_IDS: JSON.stringify([CLIENT_ID]),
    DAYSTONE_GOOGLE_ISSUERS: JSON.stringify([getIssuerName('google')]),
    DAYSTONE_GOOGLE_KEY_SET_URL: `${issuerUrl}/keys`,
  };
}
