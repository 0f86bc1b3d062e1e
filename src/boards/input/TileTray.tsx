import { memo, type ReactElement, type ReactNode } from 'react';
import Svg from 'react-native-svg';

import { useStableCallback } from '../../components/useStableCallback';
import { getRemainingValues, type ValueGroup } from '../../engine/techniques/valueGroups';
import type { ControlsProps, DropHandler } from '../boardProps';
import { Numeral } from '../shapes/Numeral';
import { FACE_CENTER, FACE_SIZE, MAX_KEYS_PER_ROW } from './Key';
import { PencilKey } from './PencilKey';
import { placeTile } from './tileMoves';
import { TrayGrid } from './TrayGrid';
import { TraySummary } from './TraySummary';
import { TrayTile } from './TrayTile';
import { useAreKeysHidden } from './useAreKeysHidden';

const DEFAULT_FACE_WIDTH = 36;
const SUMMARY_SCALE = 0.85;
const DENSE_SUMMARY_SCALE = 0.7;

interface TileTrayProps {
  readonly controls: ControlsProps;
  readonly trays: readonly ValueGroup[];
  /** Default: the number itself. */
  readonly getTileLabel?: (value: number) => string;
  /** Draws SVG elements around `FACE_CENTER`. Default: a bar-and-dot numeral. */
  readonly renderFace?: (value: number) => ReactNode;
  /** The width that `renderFace` needs. A narrower tile scales its face down. */
  readonly faceWidth?: number;
  /** Default: a full row. Fewer make the tiles wider. */
  readonly slotsPerRow?: number;
}

function renderNumeralFace(value: number): ReactNode {
  return <Numeral {...FACE_CENTER} size={FACE_SIZE} value={value} isEntry />;
}

interface ValueTileProps extends Required<
  Pick<TileTrayProps, 'slotsPerRow' | 'getTileLabel' | 'renderFace'>
> {
  readonly value: number;
  /** The number of equal tiles before this one. */
  readonly copyIndex: number;
  readonly viewBox: string;
  readonly isChosen: boolean;
  readonly onPress: (value: number) => void;
  readonly onDrop: DropHandler;
}

const ValueTile = memo(function ValueTile({
  value,
  copyIndex,
  viewBox,
  getTileLabel,
  renderFace,
  onPress,
  onDrop,
  ...tileProps
}: ValueTileProps): ReactElement {
  return (
    <TrayTile
      {...tileProps}
      testID={copyIndex === 0 ? `key-${value}` : `key-${value}-${copyIndex}`}
      label={getTileLabel(value)}
      onPress={() => onPress(value)}
      onDrop={(point) => onDrop(point, value)}
    >
      <Svg width="100%" height={FACE_SIZE} viewBox={viewBox} aria-hidden>
        {renderFace(value)}
      </Svg>
    </TrayTile>
  );
});

/**
 * The unplaced tiles of a `TileBoard`. With a stable `getTileLabel` and `renderFace`, a move renders
 * only the tiles that it changes.
 */
export function TileTray({
  controls,
  trays,
  getTileLabel = String,
  renderFace = renderNumeralFace,
  faceWidth = DEFAULT_FACE_WIDTH,
  slotsPerRow = MAX_KEYS_PER_ROW,
}: TileTrayProps): ReactElement {
  const areKeysHidden = useAreKeysHidden(controls);
  const { input, model, values } = controls;
  const { target, tool } = input.selection;
  const listTiles = (placedValues: readonly number[]): number[] =>
    trays.flatMap((tray) => getRemainingValues(tray, placedValues));
  const tiles = listTiles(values);
  const viewBox = `${FACE_CENTER.x - faceWidth / 2} 0 ${faceWidth} ${FACE_SIZE}`;

  const pressTile = useStableCallback((value: number) => {
    if (target !== undefined && placeTile(controls, input, trays, target, value)) return;
    input.updateSelection({ target: undefined, tool: value === tool ? undefined : value });
  });

  function renderTile(value: number, index: number): ReactElement {
    const copyIndex = index - tiles.indexOf(value);
    return (
      <ValueTile
        key={`${value}-${copyIndex}`}
        {...{ value, copyIndex, slotsPerRow, viewBox, getTileLabel, renderFace }}
        isChosen={tool === value && copyIndex === 0}
        onPress={pressTile}
        onDrop={input.dropValue}
      />
    );
  }

  function renderSummary(): ReactElement {
    const scale = tiles.length > slotsPerRow ? DENSE_SUMMARY_SCALE : SUMMARY_SCALE;
    const size = { width: scale * faceWidth, height: scale * FACE_SIZE };
    const items = tiles.map((value) => ({
      label: getTileLabel(value),
      face: (
        <Svg {...size} viewBox={viewBox} aria-hidden>
          {renderFace(value)}
        </Svg>
      ),
    }));
    return <TraySummary items={items} />;
  }

  return (
    <TrayGrid
      capacity={listTiles(model.givenValues).length}
      slotsPerRow={slotsPerRow}
      tiles={tiles.map(renderTile)}
      summary={areKeysHidden ? renderSummary() : undefined}
      toolKeys={[<PencilKey key="pencil" input={input} />]}
    />
  );
}
