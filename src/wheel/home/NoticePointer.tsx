import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, useTheme } from '../../theme';

const POINTER_SIDE = 14;

interface NoticePointerProps {
  /** The distance in points from the card's centre, positive to the right. */
  offsetX: number;
  borderColor: ColorName;
}

/** A tip on the top edge of a card. Render it after the card, whose border it interrupts. */
export function NoticePointer({ offsetX, borderColor }: NoticePointerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pointer,
        {
          borderColor: colors[borderColor],
          backgroundColor: colors.surface,
          transform: [{ translateX: offsetX }, { rotate: '45deg' }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    top: -POINTER_SIDE / 2 + 0.5,
    alignSelf: 'center',
    width: POINTER_SIDE,
    height: POINTER_SIDE,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderTopLeftRadius: 2,
  },
});
