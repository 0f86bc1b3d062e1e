import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { boardColors, MIN_TOUCH_TARGET } from '../../theme';
import type { Frame } from '../geometry';
import { getFrameStyle } from './frameStyle';

interface PressIndicatorProps {
  readonly frame: Frame;
  readonly scale: number;
}

/** Marks the touched target; also its row and column if the finger can hide it. */
export function PressIndicator({ frame, scale }: PressIndicatorProps): ReactElement {
  const frameStyle = getFrameStyle(frame, scale);
  const isSmall = Math.min(frame.width, frame.height) * scale < MIN_TOUCH_TARGET;
  return (
    <>
      {isSmall && <View style={[frameStyle, styles.band, styles.row]} />}
      {isSmall && <View style={[frameStyle, styles.band, styles.column]} />}
      <View style={[frameStyle, styles.target]} />
    </>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: `${boardColors.selection}30` },
  row: { left: 0, width: '100%' },
  column: { top: 0, height: '100%' },
  target: {
    backgroundColor: `${boardColors.selection}40`,
    borderColor: boardColors.entry,
    borderWidth: 2,
  },
});
