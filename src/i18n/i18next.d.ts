import 'i18next';

import type common from './locales/en.json';
import type account from '../account/locales/en.json';
import type backup from '../backup/locales/en.json';
import type boards from '../boards/locales/en.json';
import type daily from '../daily/locales/en.json';
import type fieldNotes from '../field-notes/locales/en.json';
import type puzzleSession from '../puzzle-session/locales/en.json';
import type reminders from '../reminders/locales/en.json';
import type settings from '../settings/locales/en.json';
import type shop from '../shop/locales/en.json';
import type wallet from '../wallet/locales/en.json';
import type wheel from '../wheel/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      common: typeof common;
      account: typeof account;
      backup: typeof backup;
      boards: typeof boards;
      daily: typeof daily;
      fieldNotes: typeof fieldNotes;
      puzzleSession: typeof puzzleSession;
      reminders: typeof reminders;
      settings: typeof settings;
      shop: typeof shop;
      wallet: typeof wallet;
      wheel: typeof wheel;
    };
  }
}
