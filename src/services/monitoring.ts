/** Never contains personal data or the contents of a save. */
export type MonitoringDetails = Record<string, string | number | boolean>;

export interface Monitoring {
  /** Never throws or blocks: an event that cannot be delivered is dropped. */
  reportEvent(name: string, details?: MonitoringDetails): void;
}
