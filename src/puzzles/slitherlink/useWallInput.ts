import type { BoardProps } from '../../boards/boardProps';
import { getConnectedPath } from '../../boards/input/dragPaths';
import { getPresenceTool, listTogglePlacements } from '../../boards/input/linkInput';
import { useDragPreview, type PreviewedInput } from '../../boards/input/useDragPreview';
import { findLink, listPathLinks } from '../../engine/linkGraph';
import type { Placement } from '../../engine/model';
import type { WallGrid } from './givens';
import type { SlitherlinkLayout } from './layout';
import { findTouchTarget, listTargetPosts } from './touchTargets';

/** Applies the tool to a tapped edge, along a drag, or between posts that are tapped in turn. */
export function useWallInput(
  board: BoardProps,
  grid: WallGrid,
  layout: SlitherlinkLayout,
): PreviewedInput {
  const { input, values } = board;
  const selectedPost = input?.selection.target;

  const areAdjacent = (from: number, to: number): boolean => findLink(grid, from, to) !== undefined;
  const listPathPosts = (path: readonly number[]): number[] =>
    path.map((target) => listTargetPosts(grid, target)[0]);
  const listPlacements = (posts: readonly number[]): Placement[] =>
    listTogglePlacements(
      values,
      listPathLinks(grid, getConnectedPath(posts, areAdjacent)),
      getPresenceTool(board),
    );
  const { shownValues, onDragChange } = useDragPreview(values, (path) =>
    listPlacements(listPathPosts(path)),
  );

  function applyTool(posts: readonly number[], nextSelectedPost?: number): void {
    const placements = listPlacements(posts);
    if (placements.length > 0) input?.makeMove({ placements });
    input?.updateSelection({ target: nextSelectedPost });
  }

  function tapTarget(target: number): void {
    const posts = listTargetPosts(grid, target);
    if (posts.length > 1) applyTool(posts);
    else if (selectedPost === undefined) input?.updateSelection({ target });
    else applyTool([selectedPost, target], target === selectedPost ? undefined : target);
  }

  function finishDrag(path: readonly number[]): void {
    const posts = listPathPosts(path);
    // A touch that stays around one post is a tap that slipped.
    if (posts.every((post) => post === posts[0])) tapTarget(path[path.length - 1]);
    else applyTool(posts);
  }

  return {
    interaction: {
      findTarget: (point) => findTouchTarget(grid, layout, point),
      onTap: tapTarget,
      onDragChange,
      onDragEnd: finishDrag,
    },
    shownValues,
  };
}
