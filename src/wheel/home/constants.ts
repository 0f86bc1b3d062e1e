/** The Wheel screen does not scroll, so its text grows less with the system font size. */
export const MAX_FONT_SCALE = 1.25;
