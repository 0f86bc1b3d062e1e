import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createRange, splitIntoRows } from '../../engine/arrays';
import { getRemainingValues, type ValueGroup } from '../../engine/techniques/valueGroups';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { ControlsProps } from '../boardProps';
import { Numeral } from '../shapes/Numeral';
import { FACE_CENTER, FACE_SIZE, FaceCanvas, KeyRow, MAX_KEYS_PER_ROW } from './Key';
import { PencilKey } from './PencilKey';
import { placeTile } from './tileMoves';
import { TrayTile } from './TrayTile';

interface TileTrayProps {
  readonly controls: ControlsProps;
  readonly trays: readonly ValueGroup[];
  /** Default: the number itself. */
  readonly getTileLabel?: (value: number) => string;
  /** Draws SVG elements around `FACE_CENTER`. Default: a bar-and-dot numeral. */
  readonly renderFace?: (value: number) => ReactNode;
  /** Default: true. */
  readonly hasPencil?: boolean;
  /** Default: a full row. Fewer make the tray fit beside other controls. */
  readonly slotsPerRow?: number;
}

function renderNumeralFace(value: number): ReactNode {
  return <Numeral {...FACE_CENTER} size={FACE_SIZE} value={value} isEntry />;
}

/** The unplaced tiles of a `TileBoard`. Its height is constant, so the board never resizes. */
export function TileTray({
  controls,
  trays,
  getTileLabel = String,
  renderFace = renderNumeralFace,
  hasPencil = true,
  slotsPerRow = MAX_KEYS_PER_ROW,
}: TileTrayProps): ReactElement {
  const styles = useStyles();
  const { input, model, values } = controls;
  const { target, tool } = input.selection;
  const listTiles = (placedValues: readonly number[]): number[] =>
    trays.flatMap((tray) => getRemainingValues(tray, placedValues));
  const tiles = listTiles(values);
  const pencilCount = hasPencil ? 1 : 0;
  const rowCount = Math.ceil((listTiles(model.givenValues).length + pencilCount) / slotsPerRow);

  function pressTile(value: number): void {
    if (target !== undefined && placeTile(controls, input, trays, target, value)) return;
    input.updateSelection({ target: undefined, tool: value === tool ? undefined : value });
  }

  const slots = createRange(rowCount * slotsPerRow - pencilCount).map((index) => {
    if (index >= tiles.length) return <View key={`slot-${index}`} style={styles.emptySlot} />;
    const value = tiles[index];
    const copyIndex = index - tiles.indexOf(value);
    return (
      <TrayTile
        key={`${value}-${copyIndex}`}
        testID={copyIndex === 0 ? `key-${value}` : `key-${value}-${copyIndex}`}
        label={getTileLabel(value)}
        isChosen={tool === value && copyIndex === 0}
        onPress={() => pressTile(value)}
        onDrop={(point) => input.dropValue(point, value)}
      >
        <FaceCanvas>{renderFace(value)}</FaceCanvas>
      </TrayTile>
    );
  });
  if (hasPencil) slots.push(<PencilKey key="pencil" input={input} />);

  return (
    <View style={styles.tray}>
      {splitIntoRows(slots, slotsPerRow).map((row, index) => (
        <KeyRow key={index}>{row}</KeyRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: { gap: spacing.xs },
  emptySlot: {
    flex: 1,
    minHeight: FACE_SIZE + 3,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: `${colors.base}66`,
  },
}));
