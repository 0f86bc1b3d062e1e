import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import {
  FACE_CENTER,
  FACE_SIZE,
  FaceCanvas,
  Key,
  KeyRow,
  MAX_KEYS_PER_ROW,
} from '../../boards/input/Key';
import { PencilKey } from '../../boards/input/PencilKey';
import { useScrollingKeys } from '../../boards/input/ScrollingKeyRow';
import { useAreKeysHidden } from '../../boards/input/useAreKeysHidden';
import { isEditable } from '../../boards/input/valueMoves';
import { BoardText } from '../../boards/shapes/BoardText';
import { Numeral } from '../../boards/shapes/Numeral';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme';
import { BearerBadge } from '../BearerBadge';
import { Board } from './Board';
import { BEARER, getYearOfCell, NUMBER, type YearBearersGivens, type YearPart } from './givens';
import { applyKey } from './yearInput';

function renderFace(part: YearPart, value: number, color: string): ReactNode {
  if (part === NUMBER) {
    return (
      <FaceCanvas>
        <Numeral {...FACE_CENTER} size={FACE_SIZE} value={value} color={color} />
      </FaceCanvas>
    );
  }
  return (
    <>
      <FaceCanvas>
        <BearerBadge x={FACE_CENTER.x} y={16} bearer={value} size={24} />
        <BoardText x={FACE_CENTER.x} y={35} size={13} color={color}>
          {part.formatValue(value)}
        </BoardText>
      </FaceCanvas>
      <Icon icon="chevron-forward" size={14} color={color} />
    </>
  );
}

/**
 * Keys for both parts of the selected year. The bearers stand in calendar order. On a short screen
 * the numbers scroll in one row while a card takes part of the board's height.
 */
function Controls(controls: ControlsProps<YearBearersGivens>): ReactElement | null {
  const { input, highlights } = controls;
  const renderScrollingKeys = useScrollingKeys(highlights);
  const areKeysHidden = useAreKeysHidden(controls);
  const { target, tool } = input.selection;
  const year = target === undefined ? undefined : getYearOfCell(target);

  function pressKey(key: number): void {
    if (year === undefined) input.updateSelection({ tool: key === tool ? undefined : key });
    else applyKey(controls, input, year, key);
  }

  const renderKeys = (part: YearPart): ReactElement[] =>
    part.values.map((value) => (
      <Key
        key={value}
        testID={`key-${part.keyOffset + value}`}
        label={String(part.formatValue(value))}
        isActive={tool === part.keyOffset + value}
        isDimmed={year !== undefined && !isEditable(controls, part.getCell(year))}
        onPress={() => pressKey(part.keyOffset + value)}
      >
        {(color) => renderFace(part, value, color)}
      </Key>
    ));
  if (areKeysHidden) return null;
  const numberKeys = renderKeys(NUMBER);
  if (renderScrollingKeys) {
    return (
      <View style={styles.keypad}>
        <KeyRow>{renderKeys(BEARER)}</KeyRow>
        {renderScrollingKeys(numberKeys, [<PencilKey key="pencil" input={input} />])}
      </View>
    );
  }
  return (
    <View style={styles.keypad}>
      <KeyRow>{renderKeys(BEARER)}</KeyRow>
      <KeyRow>{numberKeys.slice(0, MAX_KEYS_PER_ROW)}</KeyRow>
      <KeyRow>
        {numberKeys.slice(MAX_KEYS_PER_ROW)}
        <PencilKey input={input} />
      </KeyRow>
    </View>
  );
}

const styles = StyleSheet.create({ keypad: { gap: spacing.xs } });

export const view: PuzzleView<YearBearersGivens> = { Board, Controls };
