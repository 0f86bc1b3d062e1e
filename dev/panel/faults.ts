import { shallowEqual } from 'react-redux';

import type { FakeApi, FakeApiSwitches } from '../api/fakeApi';
import type { FailableStorage } from '../stand-ins/failableStorage';

export const API_CONDITIONS = ['Offline', 'Slow', 'Timeout', 'Refusal', 'Lost reply'] as const;
type ApiCondition = (typeof API_CONDITIONS)[number];

const NORMAL_SWITCHES: FakeApiSwitches = {
  delayMs: 0,
  isOffline: false,
  refusal: null,
  isReplyLost: false,
};

const SWITCHES_BY_CONDITION: Record<ApiCondition, FakeApiSwitches> = {
  Offline: { ...NORMAL_SWITCHES, isOffline: true },
  Slow: { ...NORMAL_SWITCHES, delayMs: 3000 },
  Timeout: { ...NORMAL_SWITCHES, delayMs: 10_000 },
  Refusal: { ...NORMAL_SWITCHES, refusal: { code: 'serverError' } },
  'Lost reply': { ...NORMAL_SWITCHES, isReplyLost: true },
};

export function isApiConditionOn(api: FakeApi, condition: ApiCondition): boolean {
  return shallowEqual(api.switches, SWITCHES_BY_CONDITION[condition]);
}

/** Switching one condition on switches the others off. */
export function toggleApiCondition(api: FakeApi, condition: ApiCondition): void {
  Object.assign(
    api.switches,
    isApiConditionOn(api, condition) ? NORMAL_SWITCHES : SWITCHES_BY_CONDITION[condition],
  );
}

export function toggleWriteFailure(storage: FailableStorage): void {
  storage.areWritesFailing = !storage.areWritesFailing;
}
