import isEqual from 'fast-deep-equal/es6/react';
import { memo, type ReactElement, type ReactNode } from 'react';

import { splitIntoRows } from '../../engine/arrays';

const GROUP_SIZE = 9;

/** Compares `children` by value, and renders them again only if they differ. */
export const MemoizedShapes = memo(function MemoizedShapes({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  return <>{children}</>;
}, isEqual);

/**
 * Memoizes a long list in groups, because React's cost of skipping an unchanged sibling grows with
 * the depth of the tree. Each item of `children` must keep its index, or it is remounted.
 */
export function ShapeList({ children }: { readonly children: readonly ReactNode[] }): ReactElement {
  return (
    <>
      {splitIntoRows(children, GROUP_SIZE).map((group, index) => (
        <MemoizedShapes key={index}>{group}</MemoizedShapes>
      ))}
    </>
  );
}
