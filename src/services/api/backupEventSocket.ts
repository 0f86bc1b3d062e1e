import type { BackupEvent } from './api';
import { backupEventSchema } from './responseSchemas';

const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Keeps a socket to `url` open, reconnecting with backoff, and returns a function that stops it. */
export function openBackupEventSocket(
  url: string,
  token: string,
  listener: (event: BackupEvent) => void,
): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  let isStopped = false;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleMessage(data);
    socket.onerror = scheduleReconnect;
    socket.onclose = scheduleReconnect;
  }

  function handleMessage(data: unknown): void {
    const event = parseEvent(data);
    if (isStopped || !event) return;
    reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
    if (event.type === 'accountDeleted' || event.type === 'sessionExpired') closeSocket();
    listener(event);
  }

  function scheduleReconnect(): void {
    if (isStopped || reconnectTimer !== undefined) return;
    reconnectTimer = setTimeout(() => {
      reconnectTimer = undefined;
      openSocket();
    }, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function closeSocket(): void {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  }

  openSocket();
  return closeSocket;
}

/** Returns undefined for a malformed message, or an event type that a later server added. */
function parseEvent(data: unknown): BackupEvent | undefined {
  try {
    return backupEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}
