export const spacing = { xs: 4, sm: 8, md: 14, lg: 20, xl: 26 } as const;

export const radii = { sm: 10, md: 14, lg: 16, xl: 22, pill: 999 } as const;

export const fontSizes = { xs: 12, sm: 14, md: 16, lg: 20, xl: 26, xxl: 34, display: 48 } as const;

/**
 * One family per weight and style: never combine these with `fontWeight` or `fontStyle`. Every
 * family has lining digits, 0.6 em high, in `Text` and in SVG text.
 */
export const fontFamilies = {
  sans: 'AlegreyaSansLining-Medium',
  sansBold: 'AlegreyaSansLining-Bold',
  sansItalic: 'AlegreyaSansLining-MediumItalic',
  sansBoldItalic: 'AlegreyaSansLining-BoldItalic',
  serif: 'AlegreyaLining-Regular',
  serifBold: 'AlegreyaLining-Bold',
  serifItalic: 'AlegreyaLining-Italic',
} as const;

/** Milliseconds. */
export const durations = {
  pressIn: 60,
  pressOut: 200,
  crossFade: 200,
  sheet: 280,
  enter: 320,
  enterStagger: 40,
  wheelZoom: 420,
  gildStagger: 45,
  gildShrink: 300,
  gildRise: 700,
  gildFade: 400,
} as const;

export const MIN_TOUCH_TARGET = 44;

/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 560;

/** The content width of a screen that has a layout of its own for tablets. */
export const WIDE_CONTENT_WIDTH = 760;

/** Gold marks what the player has earned: solved days and the Seal button. */
export const goldRamp = {
  light: '#FFE9A8',
  main: '#F2C75C',
  dark: '#D39B2A',
  base: '#8C5E12',
  onGold: '#4A2F06',
} as const;

/** The limestone tablet, which is the same in both themes. */
export const boardColors = {
  board: '#EBE0C6',
  recess: '#DACBA8',
  line: '#B8A67F',
  given: '#2A2118',
  entry: '#0B6653',
  tile: '#FFFBF1',
  pencil: '#62594A',
  selection: '#47C2A0',
  hint: '#7CCBE6',
  evidence: '#1A6A8A',
  error: '#B5351C',
  edge: '#9C8A62',
  base: '#84734F',
  clay: '#A9573A',
  forest: '#35674D',
  water: '#3A9DAB',
} as const;
