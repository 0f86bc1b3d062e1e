import type { MonitoringEventName } from './api/api';

export type MonitoringDetails = Record<string, string | number | boolean>;

export interface Monitoring {
  /**
   * Never throws or blocks: an event that cannot be delivered is dropped. Only `name` leaves the
   * device; `details` go to the device's log.
   */
  reportEvent(name: MonitoringEventName, details?: MonitoringDetails): void;
}
