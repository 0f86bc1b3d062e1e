import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { GradientDefs } from '../../art/GradientDefs';
import { skyline } from '../../art/skyline';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { boardColors, createThemedStyles, radii, useTheme } from '../../theme';

export const LANDSCAPE_WIDTH = 350;
const SKYLINE_HEIGHT = (LANDSCAPE_WIDTH * 200) / 390;
/** Lowers the nearest trees, so that they hide only the foot of the subject. */
const TREELINE_OFFSET = 12;

interface LandscapeProps {
  /** In the units of `LANDSCAPE_WIDTH`. The drawing scales to its parent's width. */
  height: number;
  /** SVG elements. They stand between the far ruins and the nearest trees. */
  children: ReactNode;
}

/** The framed sky and jungle that every illustration shares. It is decorative. */
export function Landscape({ height, children }: LandscapeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const idPrefix = useSvgIdPrefix();
  const frame = {
    x: LANDSCAPE_WIDTH / 2,
    y: height - SKYLINE_HEIGHT / 2 + 6,
    size: LANDSCAPE_WIDTH,
  };
  const stops = [
    { offset: 0, color: colors.background },
    { offset: 0.7, color: colors.sky },
  ];
  return (
    <View style={[styles.frame, { aspectRatio: LANDSCAPE_WIDTH / height }]} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${LANDSCAPE_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <GradientDefs
          idPrefix={idPrefix}
          gradients={[{ id: 'sky', kind: 'linear', x1: 0, y1: 0, x2: 0, y2: height, stops }]}
        />
        <Rect width={LANDSCAPE_WIDTH} height={height} fill={`url(#${idPrefix}sky)`} />
        <ArtShape art={skyline.far} {...frame} color={colors.skylineFar} />
        <ArtShape art={skyline.middle} {...frame} color={colors.skylineMiddle} />
        {children}
        <ArtShape
          art={skyline.near}
          {...frame}
          y={frame.y + TREELINE_OFFSET}
          color={boardColors.forest}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
