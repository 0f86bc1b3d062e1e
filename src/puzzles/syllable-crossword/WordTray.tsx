import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import type { ControlsProps } from '../../boards/boardProps';
import {
  createSlotEraseMove,
  getWordTool,
  listSpelledWords,
  pressWord,
} from '../../boards/glyphs/wordMoves';
import { findWordTarget } from '../../boards/glyphs/wordTargets';
import { Key } from '../../boards/input/Key';
import { PencilKey } from '../../boards/input/PencilKey';
import { TrayGrid } from '../../boards/input/TrayGrid';
import { TraySummary } from '../../boards/input/TraySummary';
import { TrayTile } from '../../boards/input/TrayTile';
import { useAreKeysHidden } from '../../boards/input/useAreKeysHidden';
import { toolIcons } from '../../boards/shapes/toolIcons';
import { useIsShortScreen, useReferenceScale } from '../../boards/useBoardScreen';
import { Icon } from '../../components/Icon';
import { createRange } from '../../engine/arrays';
import { boardColors, fontFamilies, fontSizes, spacing } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { createWordGrid, type CrosswordGivens } from './givens';
import { getTrayLayout } from './trayLayout';

/**
 * The words as tiles, followed by the pencil and the eraser. A placed word is struck out; on a
 * short screen it leaves the tray, so that the board gains the vacated rows.
 */
export function WordTray(controls: ControlsProps<CrosswordGivens>): ReactElement {
  const { t } = useTranslation('boards');
  const { typeId, givens, input, values } = controls;
  const { getText } = usePuzzleText(typeId);
  const { width, fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const areKeysHidden = useAreKeysHidden(controls);
  const textScale = Math.max(fontScale, useReferenceScale());
  const { slotsPerRow, fontSize } = getTrayLayout(givens.words, width, textScale);
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  const spelledWords = listSpelledWords(grid, values);
  const selectedSlot = findWordTarget(grid, input.selection.target)?.slot;
  const words = createRange(givens.words.length);
  const unusedWords = words.filter((word) => !spelledWords.includes(word));

  function pressEraser(): void {
    if (selectedSlot === undefined) input.updateSelection({ tool: undefined });
    else input.makeMove(createSlotEraseMove(controls, grid, selectedSlot));
  }

  function renderWord(word: number): ReactElement {
    const spelling = givens.words[word];
    const isUsed = spelledWords.includes(word);
    return (
      <TrayTile
        key={word}
        testID={`key-word-${word}`}
        label={getText('labels.word', {
          context: isUsed ? 'used' : undefined,
          replace: { spelling },
        })}
        slotsPerRow={slotsPerRow}
        isChosen={input.selection.tool === getWordTool(grid, word)}
        onPress={() => pressWord(controls, input, grid, selectedSlot, word)}
        onDrop={(point) => input.dropValue(point, word)}
      >
        <Text
          allowFontScaling={false}
          style={[styles.word, { fontSize }, isUsed && styles.usedWord]}
        >
          {spelling}
        </Text>
      </TrayTile>
    );
  }

  function renderSummary(): ReactElement {
    const items = unusedWords.map((word) => ({
      label: givens.words[word],
      face: (
        <Text allowFontScaling={false} style={[styles.word, styles.summaryWord]}>
          {givens.words[word]}
        </Text>
      ),
    }));
    return <TraySummary items={items} />;
  }

  return (
    <TrayGrid
      capacity={words.length}
      slotsPerRow={slotsPerRow}
      tiles={(isShortScreen ? unusedWords : words).map(renderWord)}
      summary={areKeysHidden ? renderSummary() : undefined}
      toolKeys={[
        <PencilKey key="pencil" input={input} />,
        <Key key="eraser" testID="key-eraser" label={t('clear')} onPress={pressEraser}>
          {(color) => <Icon icon={toolIcons.eraser} size={22} color={color} />}
        </Key>,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  word: {
    fontFamily: fontFamilies.sansBold,
    color: boardColors.entry,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
  usedWord: { color: boardColors.pencil, textDecorationLine: 'line-through' },
  summaryWord: { fontSize: fontSizes.sm, lineHeight: 18, paddingHorizontal: spacing.xs - 1 },
});
