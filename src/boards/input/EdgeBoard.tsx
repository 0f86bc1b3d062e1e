import { useState, type ReactElement, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { boardColors } from '../../theme';
import type { Move } from '../boardProps';
import { BoardCanvas, type CanvasProps } from '../canvas/BoardCanvas';
import type { BoardTarget } from '../canvas/boardInteraction';
import { getCenter, getPolylinePath } from '../geometry';
import { getConnectedPath } from './dragPaths';

interface EdgeBoardProps extends CanvasProps {
  /** The nodes. A label says which links its node has. */
  readonly nodes: readonly BoardTarget[];
  readonly canConnect: (from: number, to: number) => boolean;
  /** Returns the move for two or more nodes, each connectable to the next. */
  readonly createMove: (nodePath: readonly number[]) => Move;
  /** Reduces the nodes that a drag entered to the ones it links. Default: `getConnectedPath`. */
  readonly getLinkedNodes?: (path: readonly number[]) => readonly number[];
  readonly previewColor?: string;
  readonly children: ReactNode;
}

/** A board whose entries are links: drag from node to node, or tap both ends. */
export function EdgeBoard({
  nodes,
  canConnect,
  createMove,
  getLinkedNodes = (path) => getConnectedPath(path, canConnect),
  previewColor = boardColors.entry,
  children,
  ...canvasProps
}: EdgeBoardProps): ReactElement {
  const { input } = canvasProps.board;
  const [dragPath, setDragPath] = useState<readonly number[]>();
  const selectedNode = input?.selection.target;

  function tapNode(node: number): void {
    if (selectedNode === undefined || selectedNode === node || !canConnect(selectedNode, node)) {
      input?.updateSelection({ target: node === selectedNode ? undefined : node });
      return;
    }
    input?.makeMove(createMove([selectedNode, node]));
    input?.updateSelection({ target: undefined });
  }

  function finishDrag(path: readonly number[]): void {
    const linkedNodes = getLinkedNodes(path);
    if (linkedNodes.length > 1) input?.makeMove(createMove(linkedNodes));
    input?.updateSelection({ target: undefined });
  }

  return (
    <BoardCanvas
      {...canvasProps}
      targets={nodes}
      interaction={{ onTap: tapNode, onDragChange: setDragPath, onDragEnd: finishDrag }}
      selectedFrame={selectedNode === undefined ? undefined : nodes[selectedNode].frame}
    >
      {children}
      {dragPath && (
        <Path
          d={getPolylinePath(getLinkedNodes(dragPath).map((node) => getCenter(nodes[node].frame)))}
          fill="none"
          stroke={previewColor}
          strokeWidth={6}
          strokeDasharray="8 6"
          strokeLinejoin="round"
        />
      )}
    </BoardCanvas>
  );
}
