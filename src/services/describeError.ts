import type { MonitoringDetails } from './monitoring';

const MAX_MESSAGE_LENGTH = 200;

/** Converts a caught value to the details of a monitoring event. */
export function describeError(error: unknown): MonitoringDetails {
  const message = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  return { message: message.slice(0, MAX_MESSAGE_LENGTH) };
}
