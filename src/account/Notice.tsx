import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText, Icon, TextButton, type IconSource } from '../components';
import { createThemedStyles, radii, spacing, useTheme, type ColorName } from '../theme';

type NoticeTone = 'error' | 'info' | 'success';

const COLOR_BY_TONE: Record<NoticeTone, ColorName> = {
  error: 'error',
  info: 'ink',
  success: 'primary',
};

const ICON_BY_TONE: Record<NoticeTone, IconSource> = {
  error: 'alert-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
};

interface NoticeProps {
  tone: NoticeTone;
  message: string;
  title?: string;
  action?: { label: string; onPress: () => void };
}

/** A bordered message, which a screen reader announces when it appears. */
export function Notice({ tone, message, title, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[COLOR_BY_TONE[tone]];
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View style={[styles.notice, { borderColor: color }]} testID="account-notice">
      <Icon icon={ICON_BY_TONE[tone]} size={22} color={color} />
      <View style={styles.texts}>
        {title !== undefined && <AppText variant="bodyBold">{title}</AppText>}
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            accessibilityLabel={action.label}
            onPress={action.onPress}
            hasChevron
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: 12,
    borderWidth: 1,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  message: { paddingVertical: 2 },
  action: { justifyContent: 'flex-start', marginBottom: -spacing.sm },
}));
