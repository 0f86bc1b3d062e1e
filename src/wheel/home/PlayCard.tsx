import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, PressableBase } from '../../components';
import {
  createThemedStyles,
  radii,
  spacing,
  useIsCompact,
  useIsTextLarge,
  useTheme,
} from '../../theme';
import { MAX_FONT_SCALE } from './constants';

interface PlayCardProps {
  overline: string;
  title: string;
  subtitle: string;
  renderPlate: (size: number) => ReactNode;
  onPress: () => void;
  testID: string;
}

/** The Wheel's main action. */
export function PlayCard({
  overline,
  title,
  subtitle,
  renderPlate,
  onPress,
  testID,
}: PlayCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  const playSize = isCompact ? 40 : 52;
  const line = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <PressableBase
      accessibilityLabel={[overline, title, subtitle].join(', ')}
      onPress={onPress}
      faceColor={colors.surface}
      borderColor={colors.border}
      radius={isCompact ? radii.lg : radii.xl}
      faceStyle={[styles.face, isCompact && styles.compactFace, isTextLarge && styles.textOnlyFace]}
      testID={testID}
    >
      {!isTextLarge && renderPlate(isCompact ? 44 : 60)}
      <View style={styles.texts}>
        {!isCompact && (
          <AppText {...line} variant="overline" color="primary">
            {overline}
          </AppText>
        )}
        <AppText {...line} variant="heading">
          {title}
        </AppText>
        <AppText {...line} variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <View style={[styles.play, { width: playSize, height: playSize }]}>
        <Icon icon="play" size={playSize * 0.44} color={colors.onPrimary} />
      </View>
    </PressableBase>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: { flexDirection: 'row', gap: spacing.md, padding: spacing.md - 1 },
  compactFace: { gap: spacing.sm, paddingVertical: spacing.sm - 1, paddingHorizontal: spacing.sm },
  textOnlyFace: { paddingLeft: spacing.md },
  texts: { flex: 1 },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 0 ${colors.primaryBase}`,
  },
}));
