import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useBoardState } from '../../boards/useBoardState';
import { TypePlate } from '../../components';
import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/useLocale';
import { selectSolvedPiece } from '../../progress/selectors';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { useAppSelector } from '../../state/hooks';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { getBoardMarkers } from '../keystoneMarkers';
import {
  getLayers,
  getPlayableLayer,
  type PieceBoards,
  type PlayableLayer,
} from '../playableLayer';
import type { PuzzleSource } from '../puzzleSource';
import { BoardStage } from './BoardStage';
import { AnswerTokenNote, KeystoneInputs } from './KeystoneInputs';
import { PuzzleFrame } from './PuzzleFrame';
import { SolvedBanner, useSolvedCaption } from './SolvedBanner';

/** Returns the solution without the optional marks, such as crosses in empty cells. */
function getSolvedValues({ model, solution }: PlayableLayer): number[] {
  return solution.map((value, cell) =>
    value === model.defaultValue ? model.givenValues[cell] : value,
  );
}

interface LayerTabProps {
  typeId: string;
  layerIndex: number;
  isSelected: boolean;
  onPress(): void;
}

function LayerTab({ typeId, layerIndex, isSelected, onPress }: LayerTabProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const name = usePuzzleText(typeId).getText('name');
  return (
    <Pressable
      accessibilityRole="tab"
      accessibilityLabel={t('keystone.layerLabel', { layer: layerIndex + 1, name })}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
      testID={`layer-tab-${layerIndex}`}
    >
      <TypePlate typeId={typeId} size={MIN_TOUCH_TARGET} variant={isSelected ? 'gold' : 'dim'} />
    </Pressable>
  );
}

interface SolvedPuzzleProps {
  source: PuzzleSource;
  boards: PieceBoards;
}

/** The gold board of a solved piece, read-only. A keystone has a tab for each layer. */
export function SolvedPuzzle({ source, boards }: SolvedPuzzleProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const locale = useLocale();
  const solvedAt = useAppSelector((state) =>
    source.kind === 'wheel' ? selectSolvedPiece(state, source.dayIndex)?.solvedAt : undefined,
  );
  const [layerIndex, setLayerIndex] = useState(0);
  const layers = getLayers(boards);
  const layer = getPlayableLayer(boards, layerIndex);
  const isKeystone = layers.length > 1;
  const { Board, Reference } = useMemo(() => getPuzzleType(layer.typeId).loadView(), [layer]);
  const values = useMemo(() => getSolvedValues(layer), [layer]);
  const viewProps = {
    ...useBoardState(layer, values),
    highlights: { markers: getBoardMarkers(boards, layerIndex) },
  };
  const caption = useSolvedCaption(layer);
  const dateLine =
    solvedAt === undefined
      ? t('solved.dailyBody')
      : t('solved.restoredOn', { date: formatDate(solvedAt, locale) });

  return (
    <PuzzleFrame source={source} typeId={layer.typeId}>
      <BoardStage
        renderBoard={(area) => <Board key={layerIndex} {...viewProps} {...area} isGilding />}
        above={isKeystone && <KeystoneInputs layers={layers} layerIndex={layerIndex} />}
        renderBelow={() =>
          source.kind === 'wheel' && <AnswerTokenNote dayIndex={source.dayIndex} />
        }
        reference={Reference && <Reference {...viewProps} />}
      />
      {isKeystone && (
        <View accessibilityRole="tablist" style={styles.tabs}>
          {layers.map(({ typeId }, index) => (
            <LayerTab
              key={index}
              typeId={typeId}
              layerIndex={index}
              isSelected={index === layerIndex}
              onPress={() => setLayerIndex(index)}
            />
          ))}
        </View>
      )}
      <SolvedBanner
        title={t(source.kind === 'wheel' ? 'solved.title' : 'solved.sealed')}
        lines={[caption, dateLine]}
      />
    </PuzzleFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  pressed: { opacity: 0.6 },
});
