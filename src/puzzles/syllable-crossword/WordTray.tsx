import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
import { TrayTile } from '../../boards/input/TrayTile';
import { toolIcons } from '../../boards/shapes/toolIcons';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createRange, splitIntoRows } from '../../engine/arrays';
import { boardColors, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { createWordGrid, type CrosswordGivens } from './givens';

const MAX_TWO_ROW_WORD_COUNT = 6;

/** The words as tiles, beside the pencil and the eraser. A placed word is struck out. */
export function WordTray(controls: ControlsProps<CrosswordGivens>): ReactElement {
  const { t } = useTranslation('boards');
  const { typeId, givens, input, values } = controls;
  const { getText } = usePuzzleText(typeId);
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  const spelledWords = listSpelledWords(grid, values);
  const selectedSlot = findWordTarget(grid, input.selection.target)?.slot;
  const wordCount = givens.words.length;
  const columnCount = Math.ceil(wordCount / (wordCount > MAX_TWO_ROW_WORD_COUNT ? 3 : 2));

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
        isChosen={input.selection.tool === getWordTool(grid, word)}
        onPress={() => pressWord(controls, input, grid, selectedSlot, word)}
        onDrop={(point) => input.dropValue(point, word)}
      >
        <AppText
          variant={columnCount > 3 ? 'captionBold' : 'bodyBold'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={isUsed ? styles.usedWord : styles.word}
        >
          {spelling}
        </AppText>
      </TrayTile>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {splitIntoRows(createRange(wordCount), columnCount).map((words, row) => (
          <View key={row} style={styles.row}>
            {words.map(renderWord)}
            {createRange(columnCount - words.length, wordCount).map((key) => (
              <View key={key} style={styles.spacer} />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.tools}>
        <PencilKey input={input} />
        <Key testID="key-eraser" label={t('clear')} onPress={pressEraser}>
          {(color) => <Icon icon={toolIcons.eraser} size={22} color={color} />}
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  words: { flex: 1, gap: spacing.xs },
  spacer: { flex: 1 },
  tools: { width: MIN_TOUCH_TARGET, gap: spacing.xs },
  word: { color: boardColors.entry, userSelect: 'none' },
  usedWord: { color: boardColors.pencil, textDecorationLine: 'line-through', userSelect: 'none' },
});
