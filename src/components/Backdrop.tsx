import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ArtShape } from '../art/ArtShape';
import { GradientDefs } from '../art/GradientDefs';
import { skyline } from '../art/skyline';
import { useSvgIdPrefix } from '../art/useSvgIdPrefix';
import { useTheme } from '../theme';

const SKYLINE_ASPECT_RATIO = 200 / 390;

export interface BackdropProps {
  /** Distance from the top of the parent to the foot of the skyline. Defaults to 76% of the window. */
  horizonY?: number;
  /** `gold` is the sky of a solve and of the complete wheel. */
  tone?: 'jade' | 'gold';
  /** Defaults to the window's width. */
  width?: number;
}

/** A sky that brightens towards a skyline, whose nearest layer is the screen's background. */
export const Backdrop = memo(function Backdrop({
  horizonY,
  tone = 'jade',
  width,
}: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const idPrefix = useSvgIdPrefix();
  const skyWidth = width ?? window.width;
  const skyHeight = Math.round(horizonY ?? window.height * 0.76);
  const skylineHeight = skyWidth * SKYLINE_ASPECT_RATIO;
  // The skyline overhangs the sky by 1 pt, so that no line of sky shows below it.
  const frame = { x: skyWidth / 2, y: skyHeight - skylineHeight / 2 + 1, size: skyWidth };
  const isGold = tone === 'gold';
  const stops = [
    { offset: 0, color: colors.background },
    { offset: 0.8, color: isGold ? colors.goldSky : colors.sky },
  ];

  return (
    <View style={styles.backdrop} aria-hidden>
      <Svg width={skyWidth} height={skyHeight}>
        <GradientDefs
          idPrefix={idPrefix}
          gradients={[{ id: 'sky', kind: 'linear', x1: 0, y1: 0, x2: 0, y2: skyHeight, stops }]}
        />
        <Rect width={skyWidth} height={skyHeight - 2} fill={`url(#${idPrefix}sky)`} />
        <ArtShape
          art={skyline.far}
          {...frame}
          color={isGold ? colors.goldSkylineFar : colors.skylineFar}
        />
        <ArtShape
          art={skyline.middle}
          {...frame}
          color={isGold ? colors.goldSkylineMiddle : colors.skylineMiddle}
        />
        <ArtShape art={skyline.near} {...frame} color={colors.background} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
