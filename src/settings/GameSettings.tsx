import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Art } from '../art/art';
import { ListGroup, ListRow } from '../components';
import { LOCALE_NAMES } from '../i18n/locales';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectLocale, selectSettings, settingsChanged } from './settingsSlice';
import { SwitchRow } from './SwitchRow';
import { ThemeRow } from './ThemeRow';

/** The numeral 7: two dots above a bar. */
const NUMERAL_ART: Art = {
  paths: [
    {
      d: 'M17 12a5 5 0 1 0 0 10 5 5 0 0 0 0-10Zm14 0a5 5 0 1 0 0 10 5 5 0 0 0 0-10ZM8 26h32a3 3 0 0 1 3 3v3a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-3a3 3 0 0 1 3-3Z',
    },
  ],
};

export function GameSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const locale = useAppSelector(selectLocale);
  return (
    <ListGroup>
      <ListRow
        icon="globe-outline"
        title={t('language.title')}
        value={LOCALE_NAMES[locale]}
        onPress={() => navigation.navigate('Language')}
        testID="settings-language"
      />
      <ThemeRow />
      <SwitchRow
        icon="phone-portrait-outline"
        title={t('haptics')}
        isOn={settings.haptics}
        onChange={(haptics) => dispatch(settingsChanged({ haptics }))}
        testID="settings-haptics"
      />
      <SwitchRow
        icon={NUMERAL_ART}
        title={t('digits.title')}
        subtitle={t('digits.subtitle')}
        isOn={settings.showsArabicDigits}
        onChange={(showsArabicDigits) => dispatch(settingsChanged({ showsArabicDigits }))}
        testID="settings-digits"
      />
      <SwitchRow
        icon="hand-left-outline"
        title={t('leftHanded.title')}
        subtitle={t('leftHanded.subtitle')}
        isOn={settings.isLeftHanded}
        onChange={(isLeftHanded) => dispatch(settingsChanged({ isLeftHanded }))}
        testID="settings-left-handed"
      />
    </ListGroup>
  );
}
