import type { TFunction } from 'i18next';

import type { ApiFailure } from '../services/api/api';

export type AccountFailure =
  | ApiFailure
  /** Secure storage could not be read or written. */
  | { code: 'storageFailed' }
  /** The Apple or Google dialog ended with an error. */
  | { code: 'platformFailed' }
  | { code: 'incompleteCode' }
  /** The cloud copy at `revision` failed validation. */
  | { code: 'unreadableBackup'; revision: string };

/** Returns the sentence that tells the player what happened and what to do next. */
export function describeFailure(failure: AccountFailure, t: TFunction<'account'>): string {
  switch (failure.code) {
    case 'rateLimited':
      return t('failure.rateLimited', {
        count: Math.max(1, Math.ceil(failure.retryAfterSeconds / 60)),
      });
    case 'invalidIdToken':
    case 'providerUnavailable':
      return t('failure.platformFailed');
    case 'invalidRequest':
    case 'revisionMismatch':
      return t('failure.serverError');
    default:
      return t(`failure.${failure.code}`);
  }
}
