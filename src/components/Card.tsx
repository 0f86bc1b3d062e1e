import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { type ColorName, createThemedStyles, radii, spacing, useTheme } from '../theme';

export interface CardProps extends ViewProps {
  borderColor?: ColorName;
}

/** A raised surface with 14 pt of padding. For a pressable card, use `PressableBase`. */
export function Card({ borderColor = 'border', style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, { borderColor: colors[borderColor] }, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 0 ${colors.base}`,
  },
}));
