import isEqual from 'fast-deep-equal/react';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { PressableBase } from '../../components/PressableBase';
import { useStableCallback } from '../../components/useStableCallback';
import { useHaptics } from '../../services/useHaptics';
import { useIsCompact, useIsNarrow, useTheme } from '../../theme';

/** The side of the square in which a key's or a tile's face is drawn. */
export const FACE_SIZE = 44;
export const FACE_CENTER = { x: FACE_SIZE / 2, y: FACE_SIZE / 2 };
export const MAX_KEYS_PER_ROW = 7;

const KEY_DEPTH = 3;
const DIMMED_OPACITY = 0.35;

interface KeyProps {
  readonly testID: string;
  readonly label: string;
  readonly isActive?: boolean;
  /** Dims a key whose value is used up. It can still be pressed. */
  readonly isDimmed?: boolean;
  readonly onPress: () => void;
  readonly children: (color: string) => ReactNode;
}

type KeyButtonProps = Omit<KeyProps, 'children'> & { readonly face: ReactNode };

/** Compares its face by value, so that a move renders only the keys that it changes. */
const KeyButton = memo(function KeyButton({
  testID,
  label,
  isActive = false,
  isDimmed = false,
  onPress,
  face,
}: KeyButtonProps): ReactElement {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const height = useIsCompact() ? FACE_SIZE - KEY_DEPTH : FACE_SIZE + 2;
  return (
    <PressableBase
      testID={testID}
      accessibilityLabel={label}
      aria-selected={isActive}
      depth={KEY_DEPTH}
      hitSlop={2}
      faceColor={isActive ? colors.primary : undefined}
      baseColor={isActive ? colors.primaryBase : undefined}
      borderColor={isActive ? colors.primary : colors.border}
      style={styles.key}
      faceStyle={{ height }}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
    >
      <View style={[styles.content, isDimmed && !isActive && styles.dimmed]}>{face}</View>
    </PressableBase>
  );
}, isEqual);

/** One key of a keypad or a palette. */
export function Key({ onPress, children, ...buttonProps }: KeyProps): ReactElement {
  const { colors } = useTheme();
  const face = children(buttonProps.isActive ? colors.onPrimary : colors.text);
  return <KeyButton {...buttonProps} face={face} onPress={useStableCallback(onPress)} />;
}

/** The SVG in which a face is drawn around `FACE_CENTER`. */
export function FaceCanvas({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Svg width={FACE_SIZE} height={FACE_SIZE} viewBox={`0 0 ${FACE_SIZE} ${FACE_SIZE}`} aria-hidden>
      {children}
    </Svg>
  );
}

/** A row of keys. On a narrow phone it enters the margins, so that seven keys stay 44 pt apart. */
export function KeyRow({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={[styles.row, useIsNarrow() && styles.narrowRow]}>{children}</View>;
}

const styles = StyleSheet.create({
  key: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dimmed: { opacity: DIMMED_OPACITY },
  row: { flexDirection: 'row', gap: 6 },
  narrowRow: { gap: 3, marginHorizontal: -6 },
});
