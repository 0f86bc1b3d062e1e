import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Icon, RichText, stripMarkup, textStyles, type IconSource } from '../components';
import { createThemedStyles, radii, spacing, useIsCompact, useTheme } from '../theme';
import { WheelGraphic } from '../wheel/WheelGraphic';

/** Two cards share the width, so their text grows less than body text. */
const MAX_FONT_SCALE = 1.3;

interface CopyOptionProps {
  title: string;
  icon: IconSource;
  caption: string;
  solvedDayIndexes: readonly number[];
  isSelected: boolean;
  onSelect: () => void;
  testID: string;
}

/** One of the chooser's two radio cards. */
export function CopyOption({
  title,
  icon,
  caption,
  solvedDayIndexes,
  isSelected,
  onSelect,
  testID,
}: CopyOptionProps): ReactElement {
  const { t } = useTranslation('backup');
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const dayCountText = t('chooser.days', { count: solvedDayIndexes.length });

  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={[title, stripMarkup(dayCountText), caption].join(', ')}
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [styles.option, (isSelected || pressed) && styles.selectedOption]}
      testID={testID}
    >
      <View style={styles.header}>
        <Icon icon={icon} size={18} color={colors.text} />
        <AppText
          variant={isCompact ? 'captionBold' : 'bodyBold'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon
          icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.primary : colors.textMuted}
        />
      </View>
      <WheelGraphic size={isCompact ? 76 : 124} solvedDayIndexes={solvedDayIndexes} />
      <RichText
        align="center"
        boldColor="goldText"
        boldStyle={textStyles.title}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.dayCount}
      >
        {dayCountText}
      </RichText>
      <AppText
        variant={isCompact ? 'small' : 'caption'}
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.surfaceRaised },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: 6,
    alignSelf: 'stretch',
  },
  title: { flex: 1 },
  dayCount: { lineHeight: textStyles.title.lineHeight },
}));
