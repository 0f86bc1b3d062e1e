import { getDaySignName } from '../../calendar/tzolkin';
import { getPositionParams } from '../../engine/grid';
import type { Message, MessageValue } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { formatStepDate, isClueShown, type PathGraph } from './givens';
import type { PathPosition } from './segments';

function getDirectionName(from: number, to: number): MessageValue {
  if (Math.abs(to - from) === 1) return { key: to > from ? 'labels.right' : 'labels.left' };
  return { key: to > from ? 'labels.down' : 'labels.up' };
}

function listContents(graph: PathGraph, { steps }: PathPosition, square: number): MessageValue[] {
  if (square === graph.start || square === graph.end) {
    const isStart = square === graph.start;
    return [
      { key: isStart ? 'board.start' : 'board.end' },
      formatStepDate(graph, isStart ? 0 : graph.squares.length - 1),
    ];
  }
  const clue = graph.clues.find((other) => other[0] === square && isClueShown(other));
  if (!clue)
    return [
      steps[square] === EMPTY ? { key: 'labels.noClue' } : formatStepDate(graph, steps[square]),
    ];
  const [, number, sign] = clue;
  return [[number || '', sign === null ? '' : getDaySignName(sign)].join(' ').trim()];
}

export function getSquareLabel(graph: PathGraph, position: PathPosition, square: number): Message {
  const directions = position.links[square].map((link) => getDirectionName(square, link.square));
  return {
    key: directions.length > 0 ? 'labels.linkedSquare' : 'labels.square',
    params: {
      ...getPositionParams(graph.gridSize, square),
      contents: listContents(graph, position, square),
      directions,
    },
  };
}
