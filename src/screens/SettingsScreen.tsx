import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  AppText,
  Backdrop,
  Columns,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  TopBar,
} from '../components';
import type { ScreenProps } from '../navigation/routes';
import { AccountCard } from '../settings/AccountCard';
import { DOCUMENT_IDS, DOCUMENTS } from '../settings/documents';
import { GameSettings } from '../settings/GameSettings';
import { Ornament } from '../settings/Ornament';
import { ReminderSettings } from '../settings/ReminderSettings';
import { TrackingSettings } from '../settings/TrackingSettings';
import { useIsWide, WIDE_CONTENT_WIDTH } from '../theme';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { height } = useWindowDimensions();
  const isWide = useIsWide();
  return (
    <Screen
      testID="settings-screen"
      maxWidth={WIDE_CONTENT_WIDTH}
      backdrop={isWide && <Backdrop horizonY={height} />}
      header={<TopBar title={t('title')} onBack={navigation.goBack} />}
    >
      <AccountCard onPress={() => navigation.navigate('Account')} />
      <Columns>
        <>
          <SectionHeader title={t('groups.game')} />
          <GameSettings />
          <SectionHeader title={t('groups.daily')} />
          <ReminderSettings />
        </>
        <>
          <SectionHeader title={t('groups.privacy')} />
          <TrackingSettings />
          <SectionHeader title={t('groups.about')} />
          <ListGroup>
            {DOCUMENT_IDS.map((documentId) => (
              <ListRow
                key={documentId}
                icon={DOCUMENTS[documentId].icon}
                title={t(`documents.${documentId}.title`)}
                onPress={() => navigation.navigate('Document', { documentId })}
                testID={`settings-${documentId}`}
              />
            ))}
          </ListGroup>
        </>
      </Columns>
      <Ornament />
      <AppText variant="caption" color="textMuted" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}
