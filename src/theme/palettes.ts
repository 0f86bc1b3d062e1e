import { goldRamp } from './tokens';

export type ColorScheme = 'light' | 'dark';

const darkPalette = {
  background: '#0D1413',
  surface: '#16211F',
  surfaceRaised: '#1F2E2B',
  border: '#31433F',
  /** The edge under cards and buttons. */
  base: '#060B0A',
  scrim: '#040807',
  text: '#F2EAD7',
  textMuted: '#A5B1A6',
  primary: '#47C2A0',
  primaryBase: '#1C7A62',
  /** Also the text colour on `error` and `ink`. */
  onPrimary: '#06201A',
  ink: '#7CCBE6',
  error: '#F0745A',
  errorBase: '#9A3520',
  goldText: '#F2C75C',
  onGold: goldRamp.onGold as string,
  sky: '#21403A',
  skylineFar: '#172B27',
  skylineMiddle: '#11201D',
  goldSky: '#7A4A16',
  goldSkylineFar: '#3B2C16',
  goldSkylineMiddle: '#211C13',
};

export type Palette = Readonly<typeof darkPalette>;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  background: '#F5EFE1',
  surface: '#FFFBF1',
  surfaceRaised: '#EAE1CC',
  border: '#D5C9AE',
  base: '#CBBD9C',
  scrim: '#211B14',
  text: '#211B14',
  textMuted: '#62594A',
  primary: '#0F7560',
  primaryBase: '#094A3C',
  onPrimary: '#FFFBF1',
  ink: '#1A6A8A',
  error: '#B5351C',
  errorBase: '#74200F',
  goldText: '#7A510D',
  onGold: goldRamp.onGold,
  sky: '#FBE6B4',
  skylineFar: '#CDD0AC',
  skylineMiddle: '#AFBF9F',
  goldSky: '#F7CF7A',
  goldSkylineFar: '#DDB56A',
  goldSkylineMiddle: '#C49A52',
};

export const palettes: Readonly<Record<ColorScheme, Palette>> = {
  dark: darkPalette,
  light: lightPalette,
};
