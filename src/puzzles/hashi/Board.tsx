import { useMemo, type ReactElement } from 'react';

import type { BoardProps, Move } from '../../boards/boardProps';
import { EdgeBoard } from '../../boards/input/EdgeBoard';
import { getNodeLabelParams, getPresenceTool } from '../../boards/input/linkInput';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { Tablet } from '../../boards/shapes/Tablet';
import { applyPlacements } from '../../engine/boardChecks';
import { findLink, listPathLinks } from '../../engine/linkGraph';
import { EMPTY } from '../../engine/model';
import { ABSENT } from '../../engine/techniques/presence';
import { boardColors } from '../../theme';
import { City, getCityState } from './City';
import { Forest } from './Forest';
import { createCityMap, type HashiGivens } from './givens';
import { createLayout } from './layout';
import { getRouteState, listRoutePlacements } from './moves';
import { countMissingRoads, isRouteCrossed } from './roadCounts';
import { Roads, RouteMarks } from './Roads';

export function Board(board: BoardProps<HashiGivens>): ReactElement {
  const { givens, values, highlights, input } = board;
  const map = useMemo(() => createCityMap(givens), [givens]);
  const layout = useMemo(() => createLayout(map), [map]);
  const tool = getPresenceTool(board);
  const selectedCity = input?.selection.target;

  // A route's two cells share a frame, so RouteMarks draws a hint's notes instead of the canvas.
  const { notes = [], ...canvasHighlights } = highlights;
  const assumedMarks = notes.map(({ cell }) => ({ cell, value: ABSENT }));

  const nodes = map.totals.map((total, city) => ({
    frame: layout.clueFrames[city],
    label: {
      key: 'labels.city',
      params: { total, ...getNodeLabelParams(map, city, (link) => getRouteState(values, link)) },
    },
  }));

  function canConnect(from: number, to: number): boolean {
    const link = findLink(map, from, to);
    return link !== undefined && (tool === EMPTY || !isRouteCrossed(map, values, link));
  }

  const createMove = (cities: readonly number[]): Move => ({
    placements: listPathLinks(map, cities).flatMap((link) =>
      listRoutePlacements(values, link, tool),
    ),
  });

  return (
    <EdgeBoard
      {...{ layout, nodes, canConnect, createMove }}
      board={{ ...board, highlights: canvasHighlights }}
      previewColor={boardColors.selection}
    >
      <Tablet width={layout.width} height={layout.height} />
      <Forest layout={layout} />
      <Roads {...{ map, layout, values }} />
      <ShapeList>
        {map.totals.map((total, city) => (
          <City
            key={city}
            center={layout.cityCenters[city]}
            size={layout.citySize}
            total={total}
            state={getCityState(countMissingRoads(map, values, city))}
          />
        ))}
      </ShapeList>
      <HighlightHalo
        {...{ highlights, layout }}
        selectedFrame={selectedCity === undefined ? undefined : layout.clueFrames[selectedCity]}
      />
      <RouteMarks {...{ map, layout }} values={applyPlacements(values, assumedMarks)} />
    </EdgeBoard>
  );
}
