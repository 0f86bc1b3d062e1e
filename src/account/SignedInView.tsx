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

const MAX_WHEEL_SIZE = 480;
const MIN_WHEEL_SIZE = 96;
const WHEEL_WIDTH_SHARE = 0.8;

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
  const [freeSpace, setFreeSpace] = useState({ width: 0, height: 0 });
  const wheelSize = Math.floor(
    Math.min(MAX_WHEEL_SIZE, freeSpace.width * WHEEL_WIDTH_SHARE, freeSpace.height - spacing.md),
  );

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
      <View style={styles.freeSpace} onLayout={(event) => setFreeSpace(event.nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.illustration]}>
          {wheelSize >= MIN_WHEEL_SIZE && <GlowingWheel size={wheelSize} />}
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
  freeSpace: { flexGrow: 1 },
  illustration: { justifyContent: 'center' },
});
