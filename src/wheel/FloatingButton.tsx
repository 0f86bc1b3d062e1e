import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonProps } from '../components/IconButton';
import { spacing } from '../theme';

/** A button in the position of the top bar's back button, over a picture that fills the top. */
export function FloatingButton(props: Omit<IconButtonProps, 'style'>): ReactElement {
  const { top, left } = useSafeAreaInsets();
  return (
    <IconButton
      {...props}
      style={{ position: 'absolute', top: top + spacing.xs, left: left + 12 }}
    />
  );
}
