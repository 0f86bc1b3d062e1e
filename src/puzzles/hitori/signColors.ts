/** The background colour, by sign index, of the eight easily distinguished signs that boards use. */
export const SIGN_COLORS: Readonly<Record<number, string | undefined>> = {
  1: '#A8DCD9',
  7: '#F3D074',
  19: '#F2AE93',
  17: '#FFFBF1',
  8: '#B4C9EE',
  5: '#D2CBC0',
  0: '#BCD99B',
  6: '#E3BBD8',
};
