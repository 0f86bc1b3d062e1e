export interface ArtPath {
  d: string;
  /** Defaults to the `color` that the art is drawn in. */
  fill?: string;
  fillOpacity?: number;
  fillRule?: 'evenodd';
  /** Defaults to the `color` that the art is drawn in. Ignored without `strokeWidth`. */
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

/** A gradient in the user space of the paths that refer to it as `url(#id)`. */
export type ArtGradient = { id: string; stops: readonly GradientStop[] } & (
  | { kind: 'linear'; x1: number; y1: number; x2: number; y2: number }
  | { kind: 'radial'; cx: number; cy: number; r: number }
);

export type ViewBox = readonly [x: number, y: number, width: number, height: number];

/** A vector drawing as plain data. */
export interface Art {
  /** Defaults to `DEFAULT_VIEW_BOX`. */
  viewBox?: ViewBox;
  gradients?: readonly ArtGradient[];
  paths: readonly ArtPath[];
}

export const DEFAULT_VIEW_BOX: ViewBox = [0, 0, 48, 48];

/** Builds a single-colour drawing from a stroked path and a filled path. */
export function createLineArt(strokeWidth: number, strokedPath: string, filledPath: string): Art {
  return { paths: [{ d: strokedPath, fill: 'none', strokeWidth }, { d: filledPath }] };
}
