import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Backdrop } from '../components';

interface HorizonSectionProps {
  /** The distance from the top of the section to the foot of the skyline. */
  horizonY: number;
  children: ReactNode;
}

/** Scrolling content in front of a sky that spans the window, whatever the screen's margin. */
export function HorizonSection({ horizonY, children }: HorizonSectionProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.section}>
      <View style={[styles.sky, { width, marginLeft: -width / 2 }]}>
        <Backdrop horizonY={horizonY} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center' },
  sky: { position: 'absolute', top: 0, left: '50%' },
});
