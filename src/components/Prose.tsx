import type { ReactElement } from 'react';

import { useIsWide } from '../theme';
import { RichText, type RichTextProps } from './RichText';

/** A paragraph of running text. It is larger on a tablet, to keep its lines short. */
export function Prose(props: Omit<RichTextProps, 'variant'>): ReactElement {
  return (
    <RichText
      variant={useIsWide() ? 'proseLarge' : 'prose'}
      // Android ignores soft hyphens (U+00AD) while hyphenation is off.
      android_hyphenationFrequency="normal"
      {...props}
    />
  );
}
