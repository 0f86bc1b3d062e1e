import { useId } from 'react';

/** Returns a prefix that keeps the SVG ids of one component instance apart from all others. */
export function useSvgIdPrefix(): string {
  return `svg${useId().replace(/\W/g, '')}-`;
}
