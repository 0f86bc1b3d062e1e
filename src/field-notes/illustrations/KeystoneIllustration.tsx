import { Fragment, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { icons } from '../../art/icons';
import { typeIcons } from '../../art/typeIcons';
import { getPiece, PIECES } from '../../puzzles/content';
import { boardColors, goldRamp, useTheme } from '../../theme';
import { Landscape } from './Landscape';
import { NumeralShape } from './NumeralShape';

const HEIGHT = 200;
const PLATE = { left: 24, top: 22, size: 42, step: 50 };
const PYRAMID_CENTER_X = 232;
/** From the bottom layer to the top one. */
const LAYERS = [
  { top: 140, width: 184, height: 60, label: 1 },
  { top: 106, width: 140, height: 34, label: 2 },
  { top: 72, width: 96, height: 34, label: 3 },
];

/** The source pieces of the first keystone, flowing into a pyramid of layers. */
export function KeystoneIllustration(): ReactElement {
  const { colors } = useTheme();
  const sourceDayIndexes = PIECES.find(({ isKeystone }) => isKeystone)?.dependsOn ?? [];
  return (
    <Landscape height={HEIGHT}>
      {sourceDayIndexes.map((dayIndex, index) => {
        const top = PLATE.top + index * PLATE.step;
        const centerY = top + PLATE.size / 2;
        return (
          <Fragment key={dayIndex}>
            <Path
              d={`M${PLATE.left + PLATE.size + 6} ${centerY}C112 ${centerY} 96 156 140 156`}
              fill="none"
              stroke={colors.goldText}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeDasharray="0.1 6"
            />
            <Rect
              x={PLATE.left}
              y={top + 3}
              width={PLATE.size}
              height={PLATE.size}
              rx={11}
              fill={goldRamp.base}
            />
            <Rect
              x={PLATE.left}
              y={top}
              width={PLATE.size}
              height={PLATE.size}
              rx={11}
              fill={goldRamp.main}
            />
            <ArtShape
              art={typeIcons[getPiece(dayIndex).typeId]}
              x={PLATE.left + PLATE.size / 2}
              y={centerY}
              size={31}
              color={goldRamp.onGold}
            />
          </Fragment>
        );
      })}
      {LAYERS.map(({ top, width, height, label }) => (
        <Fragment key={label}>
          <Rect
            x={PYRAMID_CENTER_X - width / 2 + 4}
            y={top + 2}
            width={width}
            height={height - 2}
            fill={boardColors.base}
          />
          <Rect
            x={PYRAMID_CENTER_X - width / 2}
            y={top}
            width={width}
            height={height}
            fill={boardColors.board}
            stroke={boardColors.line}
          />
          <Rect
            x={PYRAMID_CENTER_X - width / 2}
            y={top + 4}
            width={width}
            height={2}
            fill={boardColors.clay}
          />
          <NumeralShape
            value={label}
            x={PYRAMID_CENTER_X}
            y={top + 20}
            size={40}
            color={boardColors.given}
          />
        </Fragment>
      ))}
      <ArtShape
        art={icons.keystone}
        x={PYRAMID_CENTER_X + 3}
        y={45}
        size={62}
        color={goldRamp.base}
      />
      <ArtShape art={icons.keystone} x={PYRAMID_CENTER_X} y={43} size={62} color={goldRamp.main} />
    </Landscape>
  );
}
