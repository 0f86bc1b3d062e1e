import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { GradientDefs } from '../art/GradientDefs';
import { useSvgIdPrefix } from '../art/useSvgIdPrefix';
import { useTheme } from '../theme';

/** Fills a card with a gradient from `surface` through `sky`. `radius` is the card's inner radius. */
export function SkyFill({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  const idPrefix = useSvgIdPrefix();
  const stops = [
    { offset: 0, color: colors.surface },
    { offset: 0.55, color: colors.sky },
    { offset: 0.85, color: colors.surface },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.fill, { borderRadius: radius }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <GradientDefs
          idPrefix={idPrefix}
          gradients={[{ id: 'sky', kind: 'linear', x1: 0, y1: 0, x2: 0, y2: 1, stops }]}
        />
        <Rect width={1} height={1} fill={`url(#${idPrefix}sky)`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { overflow: 'hidden', pointerEvents: 'none' } });
