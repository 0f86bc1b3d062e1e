import type { Api, MonitoringEventName } from '../api/api';
import type { Monitoring } from '../monitoring';

/** Logs every event, and sends each event name to the server at most once per launch. */
export function createApiMonitoring(api: Pick<Api, 'reportEvent'>): Monitoring {
  const sentNames = new Set<MonitoringEventName>();
  return {
    reportEvent(name, details = {}) {
      console.warn(`Monitoring event ${name}`, details);
      if (!sentNames.has(name)) {
        sentNames.add(name);
        void api.reportEvent(name);
      }
    },
  };
}
