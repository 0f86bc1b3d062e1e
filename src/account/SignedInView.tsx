import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BackupCard } from '../backup/BackupCard';
import { BackupNotice } from '../backup/BackupNotice';
import { selectIsBackupBlocked } from '../backup/syncSlice';
import { AppText, Backdrop, ListGroup, ListRow, Screen } from '../components';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { spacing } from '../theme';
import { describeFailure, type AccountFailure } from './accountFailure';
import type { Profile } from './accountSlice';
import { GlowingWheel } from './GlowingWheel';
import { Notice } from './Notice';
import { signOut } from './session';

const MAX_WHEEL_SIZE = 280;
const MIN_WHEEL_SIZE = 112;

interface SignedInViewProps {
  profile: Profile;
  header: ReactElement;
  onDeleteData: () => void;
}

export function SignedInView({ profile, header, onDeleteData }: SignedInViewProps): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const isBackupBlocked = useAppSelector(selectIsBackupBlocked);
  const { height } = useWindowDimensions();
  const [signOutFailure, setSignOutFailure] = useState<AccountFailure | null>(null);
  const [freeHeight, setFreeHeight] = useState(MIN_WHEEL_SIZE);

  return (
    <Screen
      header={header}
      backdrop={<Backdrop horizonY={height * 0.93} />}
      contentStyle={styles.content}
      testID="account-screen"
    >
      <BackupCard title={profile.email ?? t('signedIn.platformAccount')} />
      <BackupNotice />
      {signOutFailure && <Notice tone="error" message={describeFailure(signOutFailure, t)} />}
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('signedIn.signOut')}
          hasChevron={false}
          onPress={() => void dispatch(signOut()).then(setSignOutFailure)}
          testID="sign-out"
        />
        <ListRow
          icon="trash-outline"
          color="error"
          title={t('deletion.open')}
          hasChevron={false}
          onPress={onDeleteData}
          testID="delete-data"
        />
      </ListGroup>
      <View
        style={styles.freeSpace}
        onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
      >
        <View style={[StyleSheet.absoluteFill, styles.illustration]}>
          <GlowingWheel size={Math.min(MAX_WHEEL_SIZE, Math.floor(freeHeight) - spacing.md)} />
        </View>
      </View>
      {!isBackupBlocked && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('signedIn.footer')}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  freeSpace: { flexGrow: 1, minHeight: MIN_WHEEL_SIZE },
  illustration: { justifyContent: 'center' },
});
