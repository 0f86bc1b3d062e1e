import { formatSumCase } from './rowSums';

it.each([
  { digits: [3, 11, 14], carryIn: 0, expected: '3 + 11 = 14' },
  { digits: [16, 15, 14], carryIn: 1, expected: '16 + 15 + 1 = 18 + 14' },
])('formats a sum as $expected', ({ digits, carryIn, expected }) => {
  expect(formatSumCase({ digits, carryIn }).replaceAll('\u00a0', ' ')).toBe(expected);
});
