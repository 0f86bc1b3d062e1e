import type { Art } from '../../art/art';
import { daySigns } from '../../art/daySigns';
import { lords } from '../../art/lords';
import { LORD_COUNT } from '../../calendar/longCount';
import { getDaySignName } from '../../calendar/tzolkin';
import { createRange, getSortedUnique } from '../../engine/arrays';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import {
  formatLord,
  getKinOfSign,
  listKins,
  listWinals,
  type DateClues,
} from '../../puzzles/stela/dates';
import { getDigitCells, WINAL_PERIOD } from '../../puzzles/stela/digits';

/** A comma would read as a decimal separator in most of the languages. */
export const DIGIT_SEPARATOR = '·';

export interface ReferenceColumn {
  readonly art?: Art;
  readonly heading: string;
  /** What a screen reader says instead of `heading`. */
  readonly spokenHeading?: string;
  readonly digits: readonly number[];
  readonly isActive: boolean;
}

interface ReferenceTable {
  /** Undefined for the table of signs, which serves every date. */
  readonly dateIndex?: number;
  readonly title: Message;
  readonly columns: readonly ReferenceColumn[];
}

function createSignTable(signs: readonly number[], activeSign: number | null): ReferenceTable {
  return {
    title: { key: 'reference.signs' },
    columns: signs.map((sign) => ({
      art: daySigns[sign],
      heading: getDaySignName(sign),
      digits: [getKinOfSign(sign)],
      isActive: sign === activeSign,
    })),
  };
}

function createLordTable(
  dateIndex: number,
  lord: number,
  values: readonly number[],
): ReferenceTable {
  const [winal, kin] = getDigitCells(dateIndex)
    .slice(WINAL_PERIOD)
    .map((cell) => values[cell]);
  if (kin !== EMPTY) {
    return {
      dateIndex,
      title: { key: 'reference.winals', params: { kin } },
      columns: createRange(LORD_COUNT, 1).map((other) => ({
        art: lords[other - 1],
        heading: String(other),
        spokenHeading: formatLord(other),
        digits: listWinals(other, kin),
        isActive: other === lord,
      })),
    };
  }
  // Winals that lie LORD_COUNT apart need the same k'ins.
  return {
    dateIndex,
    title: { key: 'reference.pairs', params: { lord: formatLord(lord) } },
    columns: createRange(LORD_COUNT).map((lowWinal) => ({
      heading: [lowWinal, lowWinal + LORD_COUNT].join(DIGIT_SEPARATOR),
      spokenHeading: [lowWinal, lowWinal + LORD_COUNT].join(', '),
      digits: listKins(lord, lowWinal),
      isActive: winal !== EMPTY && winal % LORD_COUNT === lowWinal,
    })),
  };
}

/** Returns the table of the surviving signs, if any, then one table per surviving Lord. */
export function listReferenceTables(
  dates: readonly DateClues[],
  values: readonly number[],
  activeDateIndex: number | undefined,
): ReferenceTable[] {
  const signs = getSortedUnique(dates.flatMap(({ sign }) => sign ?? []));
  const activeSign = activeDateIndex === undefined ? null : dates[activeDateIndex].sign;
  return [
    ...(signs.length > 0 ? [createSignTable(signs, activeSign)] : []),
    ...dates.flatMap(({ lord }, index) =>
      lord === null ? [] : createLordTable(index, lord, values),
    ),
  ];
}
