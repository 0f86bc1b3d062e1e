import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { getFramePath, getPolylinePath, type Point } from '../../boards/geometry';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';
import type { RoutesDiagram } from './routeTechniques';

const WIDTH = 120;
const HEIGHT = 72;
const PANEL_GAP = 3;

/** Draws each compared route on a panel of its own, and crosses the square that it isolates. */
export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const { size, routes } = diagram as RoutesDiagram;
  const columnCount = routes.length > 4 ? 3 : 2;
  const panelWidth = WIDTH / columnCount - PANEL_GAP;
  const panelHeight = HEIGHT / Math.ceil(routes.length / columnCount) - PANEL_GAP;
  const shownSquares = routes.flatMap(({ squares, isolatedSquare }) => [
    ...squares,
    isolatedSquare ?? squares[0],
  ]);
  const rows = shownSquares.map((square) => Math.floor(square / size));
  const columns = shownSquares.map((square) => square % size);
  const [top, bottom, left, right] = [
    Math.min(...rows),
    Math.max(...rows),
    Math.min(...columns),
    Math.max(...columns),
  ];
  const pitch = Math.min(panelWidth / (right - left + 1.2), panelHeight / (bottom - top + 1.2));
  const getPoint = (square: number): Point => ({
    x: panelWidth / 2 + ((square % size) - (left + right) / 2) * pitch,
    y: panelHeight / 2 + (Math.floor(square / size) - (top + bottom) / 2) * pitch,
  });
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      {routes.map(({ squares, isolatedSquare }, index) => (
        <G
          key={index}
          transform={`translate(${(index % columnCount) * (panelWidth + PANEL_GAP)} ${Math.floor(index / columnCount) * (panelHeight + PANEL_GAP)})`}
        >
          <Path
            d={getFramePath({ x: 0, y: 0, width: panelWidth, height: panelHeight, radius: 6 })}
            fill={boardColors.board}
          />
          <Path
            d={getPolylinePath(squares.map(getPoint))}
            fill="none"
            stroke={isolatedSquare === undefined ? boardColors.entry : boardColors.edge}
            strokeWidth={pitch * 0.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {isolatedSquare !== undefined && (
            <Path
              d={getCrossPath(getPoint(isolatedSquare), pitch * 0.6)}
              stroke={boardColors.error}
              strokeWidth={1.8}
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
