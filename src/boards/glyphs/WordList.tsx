import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useStableCallback } from '../../components/useStableCallback';
import { createRange, splitIntoRows } from '../../engine/arrays';
import { getSpelling, type WordGrid } from '../../engine/techniques/wordGrid';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { useHaptics } from '../../services/useHaptics';
import {
  createThemedStyles,
  fontFamilies,
  MIN_TOUCH_TARGET,
  radii,
  useIsNarrow,
} from '../../theme';
import type { ReferenceProps } from '../boardProps';
import { getScaledTextStyle, useReferenceScale } from '../useBoardScreen';
import { getWordTool, listSpelledWords, pressWord } from './wordMoves';
import { findWordTarget } from './wordTargets';

const ROW_COUNT = 2;
const MAX_COLUMN_COUNT = 5;
/** Up to this many words in a row get equal widths and larger text. */
const MAX_WIDE_COLUMN_COUNT = 3;
/** The most words in a row that leave room for their glosses on a narrow phone. */
const NARROW_GLOSS_COLUMN_LIMIT = 4;
const MAX_FONT_SCALE = 1.2;

interface WordProps {
  readonly typeId: string;
  readonly word: number;
  readonly spelling: string;
  readonly gloss?: string;
  readonly isGlossShown: boolean;
  readonly isUsed: boolean;
  readonly isChosen: boolean;
  readonly isDivided: boolean;
  readonly hasWideColumns: boolean;
  readonly onPress?: (word: number) => void;
}

const Word = memo(function Word({
  typeId,
  word,
  spelling,
  gloss,
  isGlossShown,
  isUsed,
  isChosen,
  isDivided,
  hasWideColumns,
  onPress,
}: WordProps): ReactElement {
  const styles = useStyles();
  const { getText } = usePuzzleText(typeId);
  const scale = useReferenceScale();
  const variant = hasWideColumns ? 'bodyBold' : 'captionBold';
  // On a narrow phone the longest words fill their columns at the default size.
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: useIsNarrow() ? 1 : MAX_FONT_SCALE };
  const mutedColor = isChosen ? 'onPrimary' : 'textMuted';
  return (
    <Pressable
      testID={`key-word-${word}`}
      accessibilityRole={onPress ? 'button' : 'text'}
      accessibilityLabel={getText('labels.word', {
        context: isUsed ? 'used' : undefined,
        replace: { spelling, gloss },
      })}
      aria-selected={isChosen}
      disabled={!onPress}
      onPress={() => onPress?.(word)}
      style={({ pressed }) => [
        styles.word,
        { minHeight: scale * MIN_TOUCH_TARGET },
        hasWideColumns && styles.equalWidth,
        isDivided && styles.divided,
        pressed && styles.pressed,
        isChosen && styles.chosen,
      ]}
    >
      <AppText
        {...textProps}
        variant={variant}
        color={isUsed || isChosen ? mutedColor : 'text'}
        style={[getScaledTextStyle(variant, scale), isUsed && styles.used]}
      >
        {spelling}
      </AppText>
      {gloss !== undefined && isGlossShown && (
        <AppText
          {...textProps}
          variant="small"
          color={mutedColor}
          style={[getScaledTextStyle('small', scale), styles.gloss]}
        >
          {gloss}
        </AppText>
      )}
    </Pressable>
  );
});

interface WordListProps {
  readonly board: ReferenceProps;
  readonly grid: WordGrid;
  readonly glosses?: readonly string[];
}

/**
 * The words of a board in two rows. A word is struck out once a slot spells it, and a press writes
 * it into the selected slot. Its label is the type's text `labels.word` or `labels.word_used`.
 */
export function WordList({ board, grid, glosses }: WordListProps): ReactElement {
  const styles = useStyles();
  const haptics = useHaptics();
  const { input } = board;
  const spelledWords = listSpelledWords(grid, board.values);
  const selectedSlot = findWordTarget(grid, input?.selection.target)?.slot;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(grid.words.length / ROW_COUNT));
  const hasWideColumns = columnCount <= MAX_WIDE_COLUMN_COUNT;
  const isCrowded = useIsNarrow() && columnCount > NARROW_GLOSS_COLUMN_LIMIT;

  const selectWord = useStableCallback((word: number) => {
    haptics.play('selection');
    if (input) pressWord(board, input, grid, selectedSlot, word);
  });

  const renderWord = (word: number, column: number): ReactElement => (
    <Word
      key={word}
      {...{ word, hasWideColumns }}
      typeId={board.typeId}
      spelling={getSpelling(grid, word)}
      gloss={glosses?.[word]}
      isGlossShown={!isCrowded}
      isUsed={spelledWords.includes(word)}
      isChosen={input?.selection.tool === getWordTool(grid, word)}
      isDivided={column > 0}
      onPress={input && selectWord}
    />
  );

  return (
    <View style={styles.list}>
      {splitIntoRows(createRange(grid.words.length), columnCount).map((words, row) => (
        <View key={row} style={[styles.row, row > 0 && styles.lowerRow]}>
          {words.map(renderWord)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  lowerRow: { borderTopWidth: 1, borderColor: colors.border },
  word: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  equalWidth: { flexBasis: 0 },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  pressed: { backgroundColor: colors.border },
  chosen: { backgroundColor: colors.primary },
  used: { textDecorationLine: 'line-through' },
  gloss: { fontFamily: fontFamilies.sansItalic, marginTop: -2 },
}));
