/** The colours of north, west, south and east, each with the colour of a sign drawn on it. */
export const DIRECTION_COLORS = [
  { fill: '#FBF7EC', sign: '#2A2118' },
  { fill: '#3B3735', sign: '#DDD5C6' },
  { fill: '#EBBE4B', sign: '#2A2118' },
  { fill: '#B5482F', sign: '#FFFBF1' },
] as const;
