import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import type { ControlsProps } from '../../boards/boardProps';
import { BoardText } from '../../boards/shapes/BoardText';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { formatTzolkinDate, getDaySignName, getTzolkinDate } from '../../calendar/tzolkin';
import { AppText } from '../../components/AppText';
import { getSortedUnique } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { createThemedStyles, radii, spacing, useIsCompact, useTheme } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { createPathGraph, getSquareCell, type PathGivens } from './givens';
import { createPosition } from './segments';

const DAY_WIDTH = 56;
const DAY_HEIGHT = 58;
/** How many days stay visible before the current one. */
const LEADING_DAY_COUNT = 1.4;
/** Keeps the title and the position on one line, so that the board keeps its height. */
const MAX_FONT_SCALE = 1.2;

interface StripDayProps {
  readonly typeId: string;
  readonly step: number;
  readonly dayIndex: number;
  readonly isCurrent: boolean;
  readonly isWalked: boolean;
}

const StripDay = memo(function StripDay({
  typeId,
  step,
  dayIndex,
  isCurrent,
  isWalked,
}: StripDayProps): ReactElement {
  const { colors } = useTheme();
  const { getText } = usePuzzleText(typeId);
  const date = getTzolkinDate(dayIndex);
  const { number, signIndex } = date;
  const label = getText('strip.day', { day: step + 1, date: formatTzolkinDate(date) });
  const restingColor = isWalked ? colors.primary : colors.text;
  const color = isCurrent ? colors.onPrimary : restingColor;
  const x = DAY_WIDTH / 2;
  return (
    <View accessible accessibilityLabel={label} aria-selected={isCurrent}>
      <Svg width={DAY_WIDTH} height={DAY_HEIGHT} aria-hidden>
        <Rect
          x={1.5}
          width={DAY_WIDTH - 3}
          height={DAY_HEIGHT}
          rx={radii.sm}
          fill={isCurrent ? colors.primary : colors.surfaceRaised}
          fillOpacity={isWalked && !isCurrent ? 0.35 : 1}
        />
        <BoardText x={x} y={8} size={12} font="sans" color={isCurrent ? color : colors.textMuted}>
          {step + 1}
        </BoardText>
        <Numeral x={x - 13} y={28} size={31} value={number} color={color} />
        <ArtShape art={daySigns[signIndex]} x={x + 11} y={28} size={25} color={color} />
        <BoardText x={x} y={49} size={12.5} color={color}>
          {getDaySignName(signIndex)}
        </BoardText>
      </Svg>
    </View>
  );
});

/** Lists the path's days in order. It follows the selection, a hint or the path from Start. */
export function DayStrip({
  typeId,
  givens,
  values,
  highlights,
  input,
}: ControlsProps<PathGivens>): ReactElement {
  const styles = useStyles();
  const { getText } = usePuzzleText(typeId);
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const graph = useMemo(() => createPathGraph(givens), [givens]);
  const { segments, steps } = useMemo(() => createPosition(graph, values), [graph, values]);
  const walkedCount = segments[graph.start].length;
  const selectedSquare = input.selection.target;

  /** Returns the steps that the clue of `square` matches, less those that the hint has excluded. */
  function listClueSteps(square: number): readonly number[] {
    const note = highlights.notes?.find(({ cell }) => cell === getSquareCell(graph, square));
    return (graph.clueSteps[square] ?? []).filter((step) => note?.values.includes(step) ?? true);
  }

  const hintedCells = [...(highlights.evidenceCells ?? []), ...(highlights.targetCells ?? [])];
  const focusedSquares =
    selectedSquare === undefined
      ? graph.squares.filter((square) => hintedCells.includes(getSquareCell(graph, square)))
      : [selectedSquare];
  const focusedSteps = focusedSquares.flatMap((square) =>
    steps[square] === EMPTY ? listClueSteps(square) : steps[square],
  );
  const currentSteps = focusedSteps.length > 0 ? getSortedUnique(focusedSteps) : [walkedCount - 1];
  const focusStep = currentSteps.find((step) => step >= walkedCount - 1) ?? currentSteps[0];
  const scrollOffset = Math.max(0, (focusStep - LEADING_DAY_COUNT) * DAY_WIDTH);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  const dayCount = graph.squares.length;
  return (
    <View style={!isCompact && styles.card}>
      {!isCompact && (
        <View style={styles.header}>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {getText('strip.title')}
          </AppText>
          <AppText variant="captionBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getText('strip.position', {
              days: currentSteps.map((step) => step + 1).join(' / '),
              dayCount,
            })}
          </AppText>
        </View>
      )}
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={!isCompact && styles.days}
      >
        <ShapeList>
          {graph.squares.map((step) => (
            <StripDay
              key={step}
              {...{ typeId, step }}
              dayIndex={givens.firstDay + step}
              isCurrent={currentSteps.includes(step)}
              isWalked={step < walkedCount}
            />
          ))}
        </ShapeList>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.lg,
    paddingVertical: 6,
    gap: spacing.xs,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  title: { flex: 1 },
  days: { paddingHorizontal: spacing.xs },
}));
