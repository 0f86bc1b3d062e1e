import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { boardColors, goldRamp } from '../../theme';
import type { BoardMarker } from '../boardProps';
import { getFramePath, getRadius, type BoardLayout } from '../geometry';
import { BoardText } from '../shapes/BoardText';

const BADGE_RADIUS = 9;

interface MarkerOverlayProps {
  readonly markers: readonly BoardMarker[];
  readonly layout: BoardLayout;
}

/** Rings answer tokens and keystone inputs in gold, and letters a layer's outputs. */
export function MarkerOverlay({ markers, layout }: MarkerOverlayProps): ReactElement {
  return (
    <>
      {markers.map(({ kind, cell, clue, label }, index) => {
        const frame = cell === undefined ? layout.clueFrames[clue ?? -1] : layout.cellFrames[cell];
        if (!frame) return null;
        const isToken = kind === 'token';
        const cornerInset = getRadius(frame) / 4;
        const badge = { x: frame.x + frame.width - cornerInset, y: frame.y + cornerInset };
        return (
          <G key={index}>
            {isToken && (
              <Path
                d={getFramePath(frame)}
                fill={goldRamp.main}
                fillOpacity={0.28}
                stroke={goldRamp.dark}
                strokeWidth={3}
              />
            )}
            {label !== undefined && (
              <>
                <Circle
                  cx={badge.x}
                  cy={badge.y}
                  r={BADGE_RADIUS}
                  fill={isToken ? goldRamp.main : boardColors.entry}
                  stroke={isToken ? goldRamp.base : boardColors.tile}
                />
                <BoardText
                  {...badge}
                  size={13}
                  color={isToken ? goldRamp.onGold : boardColors.tile}
                >
                  {label}
                </BoardText>
              </>
            )}
          </G>
        );
      })}
    </>
  );
}
