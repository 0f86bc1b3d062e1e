import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components';
import { spacing, useIsCompact } from '../../theme';
import type { PuzzleSource } from '../puzzleSource';
import { PUZZLE_MARGIN, PUZZLE_MAX_WIDTH } from './BoardStage';
import { PuzzleTitle, PuzzleTopBar } from './PuzzleHeader';

interface PuzzleFrameProps {
  source: PuzzleSource;
  typeId: string;
  isSummaryVisible?: boolean;
  overlay?: ReactNode;
  children: ReactNode;
}

/** The screen and header that an open and a solved piece share. */
export function PuzzleFrame({
  source,
  typeId,
  isSummaryVisible = true,
  overlay,
  children,
}: PuzzleFrameProps): ReactElement {
  return (
    <Screen
      isScrollable={false}
      margin={PUZZLE_MARGIN}
      maxWidth={PUZZLE_MAX_WIDTH}
      header={<PuzzleTopBar source={source} typeId={typeId} />}
      overlay={overlay}
      contentStyle={useIsCompact() ? styles.compactContent : styles.content}
      testID="puzzle-screen"
    >
      <PuzzleTitle typeId={typeId} isSummaryVisible={isSummaryVisible} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  compactContent: { gap: spacing.xs + 1 },
});
