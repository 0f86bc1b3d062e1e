import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getIndexLetter } from '../../puzzles/indexLetter';
import { getFrameStyle } from '../canvas/frameStyle';
import { createCenteredFrame, type Frame } from '../geometry';
import { BlockBadge } from './BlockBadge';

const CANVAS_SIZE = 20;
const CORNER_INSET = 2;

interface BlockBadgeOverlayProps {
  readonly blockFrames: readonly Frame[];
  readonly scale: number;
}

/** The letter of each block, drawn above the hint outlines that cross the block's corner. */
export const BlockBadgeOverlay = memo(function BlockBadgeOverlay({
  blockFrames,
  scale,
}: BlockBadgeOverlayProps): ReactElement {
  const side = CANVAS_SIZE * scale;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {blockFrames.map(({ x, y }, block) => {
        const center = { x: x + CORNER_INSET, y: y + CORNER_INSET };
        return (
          <View key={block} style={getFrameStyle(createCenteredFrame(center, CANVAS_SIZE), scale)}>
            <Svg width={side} height={side} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
              <BlockBadge x={CANVAS_SIZE / 2} y={CANVAS_SIZE / 2} name={getIndexLetter(block)} />
            </Svg>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
