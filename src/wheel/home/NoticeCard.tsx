import { type ReactElement, useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { AppText, Card, EnterView, Icon, IconButton, Plate, TextButton } from '../../components';
import { daySigns } from '../../art/daySigns';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  useIsCompact,
  useIsTextLarge,
  useTheme,
} from '../../theme';
import { getTrecenaName } from '../dayNames';
import { getTrecenaCentreAngle } from '../graphic/geometry';
import { getPolarPoint } from '../graphic/polar';
import { getTrecenaSignIndex } from '../wheelLayout';
import { MAX_FONT_SCALE } from './constants';
import { NoticePointer } from './NoticePointer';

/** The pointer's largest offset, as a fraction of the width. It stays clear of the card's corners. */
const POINTER_RANGE = 0.36;

interface NoticeCardProps {
  trecena: number;
  isLocked: boolean;
  title: string;
  detail: string;
  action: { label: string; onPress: () => void };
  onClose?: () => void;
  testID: string;
}

/** A message about one trecena, shown in place of the chip and the Continue card. */
export function NoticeCard({
  trecena,
  isLocked,
  title,
  detail,
  action,
  onClose,
  testID,
}: NoticeCardProps): ReactElement {
  const { t } = useTranslation(['wheel', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  // With large text the regular card would cover the sector that it points to.
  const isCompact = useIsCompact() || isTextLarge;
  const isFocused = useIsFocused();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const sectorCentre = getPolarPoint(width * POINTER_RANGE, getTrecenaCentreAngle(trecena));
  const borderColor = isLocked ? 'textMuted' : 'primary';

  useEffect(() => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [detail, isFocused, title]);

  return (
    <EnterView style={styles.anchor} testID={testID}>
      <Card borderColor={borderColor} style={[styles.card, isCompact && styles.compactCard]}>
        <View style={styles.message}>
          {!isCompact && (
            <View>
              <Plate
                art={daySigns[getTrecenaSignIndex(trecena)]}
                size={60}
                variant={isLocked ? 'dim' : 'jade'}
              />
              {isLocked && (
                <View style={styles.lock}>
                  <Icon icon="lock-closed" size={13} color={colors.text} />
                </View>
              )}
            </View>
          )}
          <View style={styles.texts} accessible>
            {!isCompact && (
              <AppText
                variant="overline"
                color={isLocked ? 'textMuted' : 'primary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t('notice.overline', { trecena, sign: getTrecenaName(trecena) })}
              </AppText>
            )}
            <AppText
              variant={isCompact ? 'bodyBold' : 'heading'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {detail}
            </AppText>
          </View>
        </View>
        <View style={styles.actions}>
          <TextButton
            {...action}
            accessibilityLabel={action.label}
            size={isCompact ? 'small' : 'regular'}
            hasChevron
            style={styles.action}
            testID="notice-action"
          />
          {onClose && (
            <IconButton
              icon="close"
              variant="plain"
              color="textMuted"
              accessibilityLabel={t('common:close')}
              onPress={onClose}
              style={styles.close}
              testID="notice-close"
            />
          )}
        </View>
      </Card>
      <NoticePointer offsetX={sectorCentre.x} borderColor={borderColor} />
    </EnterView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A long message grows upward over the wheel, so that the wheel never changes size.
  anchor: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs },
  card: { paddingBottom: 0 },
  compactCard: { paddingTop: spacing.sm, borderRadius: radii.lg },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  lock: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: { flex: 1, justifyContent: 'flex-start', paddingVertical: spacing.xs },
  close: { marginRight: -spacing.sm },
}));
