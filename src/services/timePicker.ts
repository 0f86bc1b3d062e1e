import type { ComponentType } from 'react';

export interface TimePicker {
  /** Times are 'HH:mm'. Resolves to null when the player cancels. */
  pickTime(initialTime: string): Promise<string | null>;
  /** Mounted once by the app, on platforms whose picker is a view and not a system dialog. */
  Host?: ComponentType;
}
