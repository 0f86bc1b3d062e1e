import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { BoardLayout } from '../geometry';

interface TopLayerProps {
  readonly layout: BoardLayout;
  readonly scale: number;
  /** SVG elements in board units. */
  readonly children: ReactNode;
}

/** For `renderOverlay`: a drawing that stays above the highlights and ignores touches. */
export function TopLayer({ layout, scale, children }: TopLayerProps): ReactElement {
  const { width, height } = layout;
  return (
    <View style={styles.layer} aria-hidden>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
