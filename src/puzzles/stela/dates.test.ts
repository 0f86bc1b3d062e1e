import { getLongCountDigits, getLordOfNight, parseLongCount } from '../../calendar/longCount';
import { getDayIndex, getTzolkinDate } from '../../calendar/tzolkin';
import { getDateClues, listKins, listWinals } from './dates';
import { matchesCarving } from './digits';

it.each(['9.8.9.13.0', '9.12.2.0.16', '9.19.19.17.19'])(
  'derives the sign and the Lord of %s from its last two digits',
  (text) => {
    const dayNumber = parseLongCount(text);

    expect(getDateClues(getLongCountDigits(dayNumber).slice(1))).toEqual({
      sign: getTzolkinDate(getDayIndex(dayNumber)).signIndex,
      lord: getLordOfNight(dayNumber),
    });
  },
);

it("lists the two winals of a Lord and a k'in", () => {
  expect(listWinals(3, 7)).toEqual([7, 16]);
});

it("lists the k'ins of a Lord and a winal", () => {
  expect(listKins(1, 0)).toEqual([1, 10, 19]);
});

it('matches surviving bars with any number of dots', () => {
  const values = [9, 10, 14, 15].filter((value) => matchesCarving({ bars: 2 }, value));

  expect(values).toEqual([10, 14]);
});
