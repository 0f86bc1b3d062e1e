export type HapticEffect =
  'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'warning' | 'error';

export interface Haptics {
  /** Never throws: a device without a vibration motor ignores the call. */
  play(effect: HapticEffect): void;
}
