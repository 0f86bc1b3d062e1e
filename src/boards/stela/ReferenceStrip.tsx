import isEqual from 'fast-deep-equal/react';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ArtIcon } from '../../art/ArtIcon';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RichText, stripMarkup } from '../../components/RichText';
import { EMPTY } from '../../engine/model';
import { getLordClue, type DateClues } from '../../puzzles/stela/dates';
import { getDigitCells, KIN_PERIOD, PERIOD_COUNT } from '../../puzzles/stela/digits';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { createThemedStyles, radii, spacing, useIsCompact, useTheme } from '../../theme';
import type { ReferenceProps } from '../boardProps';
import { getScaledTextStyle, useReferenceScale } from '../useBoardScreen';
import { DIGIT_SEPARATOR, listReferenceTables, type ReferenceColumn } from './referenceTables';

const MAX_COLUMN_WIDTH = 92;
const MAX_TITLE_FONT_SCALE = 1.1;

type StelaReferenceProps = ReferenceProps<{ readonly dates: readonly DateClues[] }>;

/** The date that the strip follows, and whether its sign or its Lord is of interest. */
interface Focus {
  readonly dateIndex: number;
  readonly showsLord: boolean;
}

function findFocus({ givens, values, highlights, input }: StelaReferenceProps): Focus | undefined {
  const [clue] = highlights.evidenceClues ?? [];
  if (clue !== undefined) {
    const dateIndex = Math.floor(clue / 2);
    return { dateIndex, showsLord: clue === getLordClue(dateIndex) };
  }
  const cell = input?.selection.target;
  if (cell === undefined) return undefined;
  const dateIndex = Math.floor(cell / PERIOD_COUNT);
  const { sign, lord } = givens.dates[dateIndex];
  const needsSign = sign !== null && values[getDigitCells(dateIndex)[KIN_PERIOD]] === EMPTY;
  return { dateIndex, showsLord: lord !== null && !needsSign };
}

/** Whether a playable board shows an explanation that uses no sign and no Lord. */
function hasUnrelatedExplanation({ highlights, input }: StelaReferenceProps): boolean {
  const { targetCells = [], evidenceClues = [] } = highlights;
  return input !== undefined && targetCells.length > 0 && evidenceClues.length === 0;
}

interface ColumnProps {
  readonly column: ReferenceColumn;
  readonly isShaded: boolean;
}

const Column = memo(function Column({ column, isShaded }: ColumnProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { art, heading, digits, isActive } = column;
  const scale = useReferenceScale();
  // Nine columns have no room to grow; the label of the strip carries the whole table.
  const textProps = { numberOfLines: 1, allowFontScaling: false };
  const digitsVariant = isCompact ? 'smallBold' : 'captionBold';
  const headingColor = isActive ? 'text' : 'textMuted';
  return (
    <View
      style={[
        styles.column,
        { maxWidth: scale * MAX_COLUMN_WIDTH },
        isShaded && styles.shadedColumn,
        isActive && styles.activeColumn,
      ]}
    >
      <View style={[styles.heading, { height: scale * (isCompact ? 16 : 22) }]}>
        <AppText
          variant="smallBold"
          color={headingColor}
          style={getScaledTextStyle('smallBold', scale)}
          {...textProps}
        >
          {heading}
        </AppText>
        {art && (
          <ArtIcon art={art} size={scale * (isCompact ? 16 : 21)} color={colors[headingColor]} />
        )}
      </View>
      <AppText
        variant={digitsVariant}
        style={getScaledTextStyle(digitsVariant, scale)}
        color={isActive ? 'primary' : 'text'}
        {...textProps}
      >
        {digits.join(DIGIT_SEPARATOR)}
      </AppText>
    </View>
  );
}, isEqual);

interface TitleRowProps {
  readonly text: string;
  /** The table's position among several, such as "2/4". */
  readonly position?: string;
}

const TitleRow = memo(function TitleRow({ text, position }: TitleRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useReferenceScale();
  const variant = useIsCompact() ? 'small' : 'caption';
  return (
    <View style={styles.titleRow}>
      <RichText
        variant={variant}
        color="textMuted"
        boldColor="text"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={[getScaledTextStyle(variant, scale), styles.title]}
      >
        {text}
      </RichText>
      {position !== undefined && (
        <>
          <AppText
            variant="smallBold"
            color="primary"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={getScaledTextStyle('smallBold', scale)}
          >
            {position}
          </AppText>
          <Icon icon="chevron-forward" size={13 * scale} color={colors.primary} />
        </>
      )}
    </View>
  );
});

/**
 * Converts signs to k'ins and Lords to winals. It follows the selection, and a tap switches tables.
 * It is hidden during an explanation that does not use it, which enlarges the board.
 */
export function ReferenceStrip(props: StelaReferenceProps): ReactElement | null {
  const { typeId, givens, values } = props;
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { getText, formatMessage } = usePuzzleText(typeId);
  const focus = findFocus(props);
  const focusKey = JSON.stringify(focus);
  const tables = listReferenceTables(givens.dates, values, focus?.dateIndex);
  const [view, setView] = useState<{ focusKey?: string; tableIndex: number }>({ tableIndex: 0 });
  if (focusKey !== view.focusKey) {
    const focusIndex = focus?.showsLord
      ? tables.findIndex(({ dateIndex }) => dateIndex === focus.dateIndex)
      : 0;
    // Placing a tile clears the selection, and the table stays.
    setView({ focusKey, tableIndex: focus ? focusIndex : view.tableIndex });
  }
  if (tables.length === 0 || hasUnrelatedExplanation(props)) return null;

  const tableIndex = view.tableIndex % tables.length;
  const { title, columns, dateIndex } = tables[tableIndex];
  const titleText = formatMessage(title);
  const spokenColumns = columns.map(
    ({ heading, spokenHeading = heading, digits }) => `${spokenHeading}: ${digits.join(', ')}`,
  );
  const canSwitch = tables.length > 1;
  return (
    <Pressable
      testID="reference-strip"
      accessibilityRole={canSwitch ? 'button' : 'text'}
      accessibilityLabel={`${stripMarkup(titleText)} ${spokenColumns.join('; ')}`}
      accessibilityHint={canSwitch ? getText('reference.next') : undefined}
      onPress={() => setView({ focusKey, tableIndex: tableIndex + 1 })}
      style={({ pressed }) => [
        styles.strip,
        isCompact && styles.compact,
        pressed && styles.pressed,
      ]}
    >
      <TitleRow
        text={titleText}
        position={canSwitch ? `${tableIndex + 1}/${tables.length}` : undefined}
      />
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <Column
            key={index}
            column={column}
            isShaded={dateIndex !== undefined && index % 2 === 0}
          />
        ))}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { paddingVertical: 1, paddingHorizontal: 2, borderRadius: radii.sm },
  pressed: { backgroundColor: colors.surfaceRaised },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs + 2 },
  title: { flex: 1 },
  columns: { flexDirection: 'row', justifyContent: 'center' },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radii.sm - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  shadedColumn: { backgroundColor: `${colors.text}12` },
  activeColumn: { borderColor: colors.primary, backgroundColor: `${colors.primary}1F` },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
