import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../engine/message';
import type { BoardProps } from '../boardProps';
import type { BoardLayout } from '../geometry';
import { AccessibilityLayer } from './AccessibilityLayer';

interface ClueLabelOverlayProps {
  readonly board: BoardProps;
  readonly layout: BoardLayout;
  readonly scale: number;
  readonly isAnnounced: (clue: number) => boolean;
  readonly getClueLabel: (clue: number) => Message;
}

/** Presents some of the clues to screen readers, on a board whose other clues are its targets. */
export function ClueLabelOverlay({
  layout,
  isAnnounced,
  ...layerProps
}: ClueLabelOverlayProps): ReactElement {
  const clueFrames = layout.clueFrames.map((frame, clue) =>
    isAnnounced(clue) ? frame : undefined,
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <AccessibilityLayer {...layerProps} layout={{ ...layout, clueFrames }} targets={[]} />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
