import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../components';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useIsTextLarge,
  useTheme,
} from '../theme';
import { selectThemePreference, settingsChanged, THEME_PREFERENCES } from './settingsSlice';

/** The theme's segmented control. It wraps below its label when both do not fit one line. */
export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(selectThemePreference);
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {!isTextLarge && <Icon icon="contrast-outline" size={22} color={colors.textMuted} />}
        <AppText>{t('theme.title')}</AppText>
      </View>
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={t('theme.title')}
        style={styles.control}
      >
        <View style={styles.track} />
        {THEME_PREFERENCES.map((theme) => {
          const isSelected = theme === selectedTheme;
          return (
            <Pressable
              key={theme}
              accessibilityRole="radio"
              aria-checked={isSelected}
              onPress={() => dispatch(settingsChanged({ theme }))}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
              testID={`theme-${theme}`}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <AppText
                  variant={isSelected ? 'captionBold' : 'caption'}
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                  maxFontSizeMultiplier={1.3}
                >
                  {t(`theme.${theme}`)}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // The large factor leaves the control at its own width unless it has a line to itself.
  label: { flexGrow: 1000, minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 12 },
  control: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  target: { flexGrow: 1, minWidth: 52, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  segment: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: 8,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
