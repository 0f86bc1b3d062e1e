import { createLineArt, type Art } from '../../art/art';

/** Icons of palette tools that several types use. */
export const toolIcons = {
  eraser: createLineArt(3.4, 'M8 29 27 9l14 14-17 17h-6Zm8-8 14 14M22 40h19', ''),
  cross: createLineArt(4.4, 'M12 12l24 24m0-24L12 36', ''),
} satisfies Record<string, Art>;
