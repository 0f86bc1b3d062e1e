import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBoardInput } from '../../boards/useBoardInput';
import { useIsShortScreen } from '../../boards/useBoardScreen';
import { useBoardState } from '../../boards/useBoardState';
import { useLocale } from '../../i18n/useLocale';
import { getPuzzleType } from '../../puzzles/registry';
import { MAX_CONTENT_WIDTH, spacing, useIsCompact, useIsTextLarge } from '../../theme';
import { findGuidance, getBoardHighlights } from '../guidance';
import { isBoardUntouched } from '../moves';
import { getActiveLayer, getLayers } from '../playableLayer';
import { getPuzzleLayout } from '../puzzleLayout';
import type { PuzzleSource } from '../puzzleSource';
import type { Session } from '../session';
import { useHintOffers } from '../useHintOffers';
import { usePuzzleCommands } from '../usePuzzleCommands';
import { ActionBar } from './ActionBar';
import { BoardStage } from './BoardStage';
import { GildingOverlay } from './GildingOverlay';
import { GuidanceCard } from './GuidanceCard';
import { HintTray } from './HintTray';
import { AnswerTokenNote, KeystoneInputs } from './KeystoneInputs';
import { canFitPyramid, LayerPyramid, LayerRow } from './LayerPyramid';
import { PuzzleFrame } from './PuzzleFrame';
import { PuzzleSheets } from './PuzzleSheets';

interface ActivePuzzleProps {
  source: PuzzleSource;
  session: Session;
  isGilding: boolean;
  onSealed(session: Session): void;
  onGildingEnd(): void;
}

/** Remembers that the hint tray overflowed, until the language, width or font scale changes. */
function useTrayOverflow(): [hasOverflowed: boolean, reportOverflow: () => void] {
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = [useLocale(), width, fontScale].join();
  const [overflowedKey, setOverflowedKey] = useState<string>();
  return [overflowedKey === layoutKey, useCallback(() => setOverflowedKey(layoutKey), [layoutKey])];
}

/** One playable board with its controls. Remount it for another piece or layer. */
export function ActivePuzzle({
  source,
  session,
  isGilding,
  onSealed,
  onGildingEnd,
}: ActivePuzzleProps): ReactElement {
  const { layerIndex } = session;
  const layers = getLayers(session);
  const layer = getActiveLayer(session);
  const isKeystone = layers.length > 1;
  const hasNextLayer = layerIndex < layers.length - 1;
  const view = useMemo(() => getPuzzleType(layer.typeId).loadView(), [layer.typeId]);
  const { Board, Controls, Reference } = view;

  const { commands, guidanceState, sheetRequest } = usePuzzleCommands(source, onSealed);
  const offers = useHintOffers(source, session);
  const input = useBoardInput(commands.makeMove);
  const boardState = useBoardState(layer, session.values, session.pencilMarks);
  const guidance = useMemo(() => findGuidance(session, guidanceState), [session, guidanceState]);
  const highlights = useMemo(() => {
    const boardHighlights = getBoardHighlights(session, guidance);
    return isGilding ? { markers: boardHighlights.markers } : boardHighlights;
  }, [isGilding, session, guidance]);
  const viewProps = { ...boardState, highlights };
  const boardInput = isGilding ? undefined : input;

  const isCompact = useIsCompact();
  const isShortScreen = useIsShortScreen();
  const isTextLarge = useIsTextLarge();
  const [hasTrayOverflowed, reportTrayOverflow] = useTrayOverflow();
  const layout = getPuzzleLayout({ guidance, isCompact, isTextLarge, hasTrayOverflowed });

  // Where space is short an explanation starts without a selection, which hides a tall keypad.
  const { updateSelection } = input;
  const { hint } = guidanceState;
  useLayoutEffect(() => {
    if ((isCompact || isTextLarge) && hint?.kind === 'explain')
      updateSelection({ target: undefined });
  }, [hint, isCompact, isTextLarge, updateSelection]);

  function renderBelowBoard(stageHeight: number): ReactNode {
    if (!layout.hasBoardNotes) return null;
    if (isKeystone) {
      const stepCount = layers.length - 1 - layerIndex;
      const hasPyramid = !isCompact && !Reference && canFitPyramid(stageHeight, stepCount);
      const Layers = hasPyramid ? LayerPyramid : LayerRow;
      return <Layers layers={layers} layerIndex={layerIndex} />;
    }
    const hasToken = source.kind === 'wheel' && session.variant.answerToken !== undefined;
    return hasToken && <AnswerTokenNote dayIndex={source.dayIndex} />;
  }

  return (
    <PuzzleFrame
      source={source}
      typeId={layer.typeId}
      isSummaryVisible={layout.hasBoardNotes && !(isKeystone && isShortScreen)}
      overlay={
        isGilding && (
          <GildingOverlay
            layer={layer}
            layerNumber={hasNextLayer ? layerIndex + 1 : undefined}
            onEnd={onGildingEnd}
          />
        )
      }
    >
      <BoardStage
        renderBoard={(area) => (
          <Board {...viewProps} {...area} input={boardInput} isGilding={isGilding} />
        )}
        above={
          isKeystone &&
          layout.hasBoardNotes && <KeystoneInputs layers={layers} layerIndex={layerIndex} />
        }
        renderBelow={renderBelowBoard}
        reference={Reference && <Reference {...viewProps} input={boardInput} />}
        referenceShare={layout.referenceShare}
      />
      <View
        aria-hidden={isGilding}
        style={[styles.controls, isCompact && styles.compact, isGilding && styles.inactive]}
      >
        {guidance && (
          <GuidanceCard
            guidance={guidance}
            source={source}
            layer={layer}
            view={view}
            offers={offers}
            commands={commands}
          />
        )}
        <Controls {...viewProps} input={input} />
        {layout.hasHintTray && (
          <HintTray
            offers={offers}
            onRequest={commands.requestHint}
            onOverflow={reportTrayOverflow}
          />
        )}
        {layout.hasActionBar && (
          <ActionBar
            commands={commands}
            canUndo={session.undoStack.length > 0}
            canRedo={session.redoStack.length > 0}
            canReset={!isBoardUntouched(session)}
            hasHintButton={layout.hasHintButton}
            isKeystoneLayer={hasNextLayer}
          />
        )}
        <PuzzleSheets request={sheetRequest} offers={offers} commands={commands} />
      </View>
    </PuzzleFrame>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.sm },
  compact: { gap: spacing.xs + 1 },
  inactive: { opacity: 0, pointerEvents: 'none' },
});
