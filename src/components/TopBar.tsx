import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, useIsNarrow } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TopBarProps {
  title?: string;
  /** Small capitals above the title. */
  overline?: string;
  titleAlign?: 'center' | 'left';
  /** Shows the back button, whose testID is `back-button`. */
  onBack?: () => void;
  /** Shown in place of the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown in place of the title. */
  children?: ReactNode;
}

export function TopBar({
  title,
  overline,
  titleAlign = 'center',
  onBack,
  leading,
  trailing,
  children,
}: TopBarProps): ReactElement {
  const { t } = useTranslation('common');
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {leading ??
          (onBack && (
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('back')}
              onPress={onBack}
              testID="back-button"
            />
          ))}
      </View>
      <View style={styles.middle}>
        {overline !== undefined && (
          <AppText
            variant="overline"
            color="textMuted"
            align={titleAlign}
            maxFontSizeMultiplier={isNarrow ? 1.1 : 1.3}
          >
            {overline}
          </AppText>
        )}
        {title !== undefined && (
          <AppText
            variant={isNarrow ? 'heading' : 'title'}
            align={titleAlign}
            accessibilityRole="header"
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
  },
  side: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  middle: { flex: 1 },
});
