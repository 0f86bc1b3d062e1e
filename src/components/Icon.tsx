import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';

import type { Art } from '../art/art';
import { ArtIcon } from '../art/ArtIcon';

/** An Ionicons name, or a drawing from `src/art`. */
export type IconSource = ComponentProps<typeof Ionicons>['name'] | Art;

interface IconProps {
  icon: IconSource;
  size: number;
  color: string;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({ icon, size, color }: IconProps): ReactElement {
  return typeof icon === 'string' ? (
    <Ionicons name={icon} size={size} color={color} aria-hidden />
  ) : (
    <ArtIcon art={icon} size={size} color={color} />
  );
});
