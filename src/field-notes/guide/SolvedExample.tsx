import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, TextButton } from '../../components';
import { getExampleVariant } from '../../puzzles/content';
import { spacing } from '../../theme';
import { createExampleBoard } from './exampleBoard';
import { FrameBoard } from './FrameBoard';
import { getDeductionFrames, type Frame } from './frames';
import { StepCard } from './StepCard';

/** Leaves room for the first rules under the board. */
const BOARD_HEIGHT_RATIO = 0.42;

interface Walkthrough {
  readonly frames: readonly Frame[];
  readonly index: number;
}

/** The solved example of a type. The solver runs only once the player starts to step through. */
export function SolvedExample({ typeId }: { typeId: string }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const board = useMemo(() => createExampleBoard(getExampleVariant(typeId)), [typeId]);
  const [walkthrough, setWalkthrough] = useState<Walkthrough>();
  const solvedFrame: Frame = { values: board.solution, highlights: {} };

  function showFrame(frames: readonly Frame[], index: number): void {
    setWalkthrough(index < frames.length ? { frames, index } : undefined);
  }

  function renderStep({ frames, index }: Walkthrough): ReactElement {
    return (
      <StepCard
        typeId={typeId}
        page={frames[index].page}
        index={index}
        stepCount={frames.length}
        onPrevious={index > 0 ? () => showFrame(frames, index - 1) : undefined}
        onNext={() => showFrame(frames, index + 1)}
      />
    );
  }

  return (
    <View>
      <FrameBoard
        board={board}
        frame={walkthrough ? walkthrough.frames[walkthrough.index] : solvedFrame}
        heightRatio={BOARD_HEIGHT_RATIO}
        explanation={walkthrough && renderStep(walkthrough)}
      />
      {walkthrough ? (
        <TextButton
          label={t('example.finish')}
          accessibilityLabel={t('example.finish')}
          size="small"
          onPress={() => setWalkthrough(undefined)}
          style={styles.finish}
        />
      ) : (
        <View style={styles.caption}>
          <AppText variant="heading" style={styles.title}>
            {t('example.title')}
          </AppText>
          <Button
            label={t('example.start')}
            accessibilityLabel={t('example.startLabel')}
            icon="play"
            size="small"
            onPress={() => showFrame(getDeductionFrames(board.model, board.solution), 0)}
            style={styles.start}
            testID="start-walkthrough"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  title: { flexShrink: 1 },
  start: { flexShrink: 1 },
  finish: { marginTop: spacing.xs, marginBottom: -spacing.md },
});
