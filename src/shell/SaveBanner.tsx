import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Card, Icon, IconButton, TextButton } from '../components';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import {
  selectHasWriteFailed,
  selectUnreadableRecordCount,
  unreadableRecordsAcknowledged,
} from '../state/persistence/saveStatusSlice';
import { flushSavedState } from '../state/persistence/thunks';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../theme';

/** The banner cannot scroll, and must leave the screen below it usable. */
const MAX_FONT_SCALE = 1.3;

interface NoticeProps {
  kind: 'writeFailed' | 'unreadable';
  onClose: () => void;
  onRetry?: () => void;
}

/** Tells the player, above any screen, that a write failed or that a record was unreadable. */
export function SaveBanner(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const unreadableRecordCount = useAppSelector(selectUnreadableRecordCount);
  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      {hasWriteFailed && <WriteFailedNotice />}
      {unreadableRecordCount > 0 && (
        <Notice kind="unreadable" onClose={() => dispatch(unreadableRecordsAcknowledged())} />
      )}
    </View>
  );
}

/** Once closed, it stays closed until writes have recovered and fail again. */
function WriteFailedNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed) {
    return null;
  }
  return (
    <Notice
      kind="writeFailed"
      onClose={() => setIsClosed(true)}
      onRetry={() => void dispatch(flushSavedState())}
    />
  );
}

function Notice({ kind, onClose, onRetry }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`saveNotice.${kind}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card borderColor="error" style={styles.card}>
      <View style={styles.icon}>
        <Icon icon="alert-circle" size={24} color={colors.error} />
      </View>
      <View style={styles.text}>
        <AppText
          variant="bodyBold"
          accessibilityRole="alert"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={!onRetry && styles.lastLine}
        >
          {t(`saveNotice.${kind}.message`)}
        </AppText>
        {onRetry && (
          <TextButton
            label={t('retry')}
            accessibilityLabel={t('retry')}
            onPress={onRetry}
            style={styles.retry}
          />
        )}
      </View>
      <IconButton icon="close" variant="plain" accessibilityLabel={t('close')} onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: 0,
    paddingLeft: spacing.md,
  },
  icon: { paddingTop: spacing.md - 2 },
  text: { flex: 1, paddingTop: spacing.md },
  lastLine: { marginBottom: spacing.md },
  retry: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
