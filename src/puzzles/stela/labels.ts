import { getDaySignName } from '../../calendar/tzolkin';
import type { Message, MessageParams } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { formatLord, getSignClue, type DateClues } from './dates';
import { getStrokes, getStrokesName, PERIOD_COUNT, PERIODS, type CarvedDigit } from './digits';

/** Returns the context and the values of a digit's screen-reader label. */
export function getDigitLabelParams(
  cell: number,
  digit: CarvedDigit,
  value: number,
): MessageParams {
  const strokes = getStrokes(digit);
  const params = { period: PERIODS[cell % PERIOD_COUNT].name, value };
  if (typeof digit === 'number') return { ...params, context: 'given' };
  const state = value === EMPTY ? 'empty' : 'entry';
  if (!strokes) return { ...params, context: state };
  return { ...params, context: `${state}Strokes`, strokes: getStrokesName(strokes) };
}

export function getDateClueLabel(dates: readonly DateClues[], clue: number): Message {
  const dateIndex = Math.floor(clue / 2);
  const { sign, lord } = dates[dateIndex];
  const date = dateIndex + 1;
  if (clue === getSignClue(dateIndex)) {
    return sign === null
      ? { key: 'labels.lostSign', params: { date } }
      : { key: 'labels.sign', params: { date, value: getDaySignName(sign) } };
  }
  return lord === null
    ? { key: 'labels.lostLord', params: { date } }
    : { key: 'labels.lord', params: { date, value: formatLord(lord) } };
}
