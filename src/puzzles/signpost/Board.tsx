import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import {
  getDistance,
  getFramesPath,
  getPolylinePath,
  insetFrame,
  type Point,
} from '../../boards/geometry';
import { EdgeBoard } from '../../boards/input/EdgeBoard';
import { MemoizedShapes, ShapeList } from '../../boards/shapes/MemoizedShapes';
import type { Message, MessageValue } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { createPosition, findNight, type ChainPosition } from './chains';
import { Footprints, type Link } from './Footprints';
import {
  createGraph,
  getLordName,
  getStoneName,
  NO_LORD,
  type SignpostGivens,
  type SignpostGraph,
} from './givens';
import { createLayout } from './layout';
import { canLinkStones, createLinkMove } from './linkMoves';
import { NIGHT_COLORS, NightCourt } from './NightCourt';
import { Stone, StoneTag } from './Stone';

const CHAIN_LETTERS = 'abcdefhkmnpqrstuvw';
const CHAIN_COLORS = ['#8C4229', '#6B3F8C', '#1A6A8A', '#7A510D', '#9A2F5B', '#4C5F1E'];
const TRAIL_OPACITY = 0.36;
/** On a larger grid the trails would cross too often, so its links are thin lines. */
const MAX_SIZE_WITH_TRAILS = 4;

/** Returns a stone's night, or else the letter of its chain and its index in it. */
function findTag(
  graph: SignpostGraph,
  position: ChainPosition,
  stone: number,
): { text: string; color: string } | undefined {
  const night = findNight(graph, position, stone);
  const isEndpoint = stone === graph.start || stone === graph.end;
  if (night !== undefined)
    return { text: String(night), color: isEndpoint ? NIGHT_COLORS.zenith : boardColors.entry };
  const chain = position.chains[stone];
  if (chain.length < 2) return undefined;
  const chainIndex = position.chains
    .filter(
      (other, head) =>
        other.length > 1 && other[0] === head && findNight(graph, position, head) === undefined,
    )
    .indexOf(chain);
  const index = chain.indexOf(stone);
  return {
    text: CHAIN_LETTERS[chainIndex] + (index > 0 ? `+${index}` : ''),
    color: CHAIN_COLORS[chainIndex % CHAIN_COLORS.length],
  };
}

function getStoneLabel(graph: SignpostGraph, position: ChainPosition, stone: number): Message {
  const { lords, successors, predecessors } = position;
  const getName = (other: number): MessageValue =>
    other === EMPTY ? { key: 'labels.none' } : getStoneName(graph, other);
  const unknown = { key: 'labels.unknown' };
  return {
    key: stone === graph.end ? 'labels.lastStone' : 'labels.stone',
    params: {
      stone: getName(stone),
      night: findNight(graph, position, stone) ?? unknown,
      lord: lords[stone] === NO_LORD ? unknown : getLordName(lords[stone]),
      targets: graph.targets[stone].map(getName),
      previous: getName(predecessors[stone]),
      next: getName(successors[stone]),
    },
  };
}

/** Shortens `link` by `inset` at both ends. */
function trimLink([from, to]: Link, inset: number): Link {
  const fraction = inset / getDistance(from, to);
  const getPoint = (share: number): Point => ({
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
  });
  return [getPoint(fraction), getPoint(1 - fraction)];
}

export function Board(board: BoardProps<SignpostGivens>): ReactElement {
  const { givens, values, completedClues, input } = board;
  const graph = useMemo(() => createGraph(givens), [givens]);
  const layout = useMemo(() => createLayout(graph), [graph]);
  const position = createPosition(graph, values);
  const { stones, targets } = graph;
  const { stoneFrames, centers, pitch } = layout;
  const { successors, lords } = position;
  const selectedStone = input?.selection.target;

  const canConnect = (from: number, to: number): boolean =>
    canLinkStones(graph, position, from, to);
  function getLinkedNodes(path: readonly number[]): number[] {
    const [from, to] = [path[0], path[path.length - 1]];
    return canConnect(from, to) ? [from, to] : [from];
  }

  const getArrow = (stone: number): number | undefined =>
    stone === graph.end ? undefined : graph.arrows[stone];
  const getLink = (stone: number): Link => [centers[stone], centers[successors[stone]]];
  const linkedStones = stones.filter((stone) => successors[stone] !== EMPTY);
  const links = linkedStones.map(getLink);
  const tags = stones.map((stone) => findTag(graph, position, stone));
  const isClue = (stone: number): boolean => graph.lords[stone] !== NO_LORD;
  const selectedLinks = linkedStones
    .filter((stone) => stone === selectedStone || successors[stone] === selectedStone)
    .map((stone) => trimLink(getLink(stone), pitch * 0.42));
  const ray = selectedStone === undefined ? [] : [selectedStone, ...targets[selectedStone]];
  const reachableFrames = ray
    .filter((stone) => canConnect(ray[0], stone))
    .map((stone) => insetFrame(stoneFrames[stone], -4));

  return (
    <EdgeBoard
      {...{ board, layout, canConnect, getLinkedNodes }}
      hidesQuestionMarks
      nodes={stoneFrames.map((frame, stone) => ({
        frame,
        label: getStoneLabel(graph, position, stone),
      }))}
      createMove={([from, to]) => createLinkMove(position, from, to)}
    >
      <NightCourt layout={layout} />
      {ray.length > 1 && (
        <Path
          d={getPolylinePath(ray.map((stone) => centers[stone]))}
          stroke={NIGHT_COLORS.starlight}
          strokeOpacity={0.6}
          strokeWidth={pitch * 0.5}
          strokeLinecap="round"
          fill="none"
        />
      )}
      {reachableFrames.length > 0 && (
        <Path d={getFramesPath(reachableFrames)} fill={boardColors.selection} />
      )}
      <MemoizedShapes>
        {graph.size <= MAX_SIZE_WITH_TRAILS ? (
          <Footprints links={links} opacity={TRAIL_OPACITY} />
        ) : (
          <Path
            d={links.map(getPolylinePath).join('')}
            stroke={NIGHT_COLORS.base}
            strokeOpacity={TRAIL_OPACITY}
            strokeWidth={1.5}
          />
        )}
      </MemoizedShapes>
      <ShapeList>
        {stoneFrames.map((frame, stone) => (
          <Stone
            key={stone}
            frame={frame}
            arrow={getArrow(stone)}
            lord={lords[stone]}
            isEndpoint={stone === graph.start || stone === graph.end}
            isClue={isClue(stone)}
            isCompleted={completedClues.has(stone)}
            hasSuccessor={successors[stone] !== EMPTY}
            label={tags[stone]?.text}
            labelColor={tags[stone]?.color}
          />
        ))}
      </ShapeList>
      <Footprints links={selectedLinks} opacity={0.9} />
      <ShapeList>
        {stoneFrames.map((frame, stone) => {
          const tag = isClue(stone) && tags[stone];
          return tag && <StoneTag key={stone} frame={frame} arrow={getArrow(stone)} {...tag} />;
        })}
      </ShapeList>
    </EdgeBoard>
  );
}
