import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { splitIntoRows } from '../../engine/arrays';
import { spacing } from '../../theme';
import type { ControlsProps } from '../boardProps';
import { Numeral } from '../shapes/Numeral';
import { toolIcons } from '../shapes/toolIcons';
import { FACE_CENTER, FACE_SIZE, FaceCanvas, Key, KeyRow, MAX_KEYS_PER_ROW } from './Key';
import { PencilKey } from './PencilKey';
import { useAreKeysHidden } from './useAreKeysHidden';
import { createEraseMove, createValueMove, isEditable } from './valueMoves';

interface KeypadProps {
  readonly controls: ControlsProps;
  readonly values: readonly number[];
  /** How often each value occurs on the solved board. A key dims once that many are placed. */
  readonly copyCount?: number;
  /** Default: the number itself. */
  readonly getKeyLabel?: (value: number) => string;
  /** Draws SVG elements around `FACE_CENTER`. Default: a bar-and-dot numeral. */
  readonly renderFace?: (value: number, color: string) => ReactNode;
}

function renderNumeralFace(value: number, color: string): ReactNode {
  return <Numeral {...FACE_CENTER} size={FACE_SIZE} value={value} color={color} />;
}

/** The keys of a `ValueBoard`, with pencil mode and, if it needs no further row, an eraser. */
export function Keypad({
  controls,
  values,
  copyCount = Infinity,
  getKeyLabel = String,
  renderFace = renderNumeralFace,
}: KeypadProps): ReactElement | null {
  const { t } = useTranslation('boards');
  const areKeysHidden = useAreKeysHidden(controls);
  const { input, model } = controls;
  const { target, tool, isPencilMode } = input.selection;
  const editableCell = target !== undefined && isEditable(controls, target) ? target : undefined;

  function pressValue(value: number): void {
    if (editableCell === undefined) {
      input.updateSelection({ target: undefined, tool: value === tool ? undefined : value });
    } else if (model.domains[editableCell].includes(value)) {
      input.makeMove(createValueMove(controls, editableCell, value, isPencilMode));
    }
  }

  function pressEraser(): void {
    if (editableCell === undefined) input.updateSelection({ tool: undefined });
    else input.makeMove(createEraseMove(controls, editableCell));
  }

  const keys = values.map((value) => (
    <Key
      key={value}
      testID={`key-${value}`}
      label={getKeyLabel(value)}
      isActive={tool === value}
      isDimmed={controls.values.filter((other) => other === value).length >= copyCount}
      onPress={() => pressValue(value)}
    >
      {(color) => <FaceCanvas>{renderFace(value, color)}</FaceCanvas>}
    </Key>
  ));
  keys.push(<PencilKey key="pencil" input={input} />);
  if (keys.length % MAX_KEYS_PER_ROW !== 0) {
    keys.push(
      <Key key="eraser" testID="key-eraser" label={t('clear')} onPress={pressEraser}>
        {(color) => <Icon icon={toolIcons.eraser} size={22} color={color} />}
      </Key>,
    );
  }

  const rowCount = Math.ceil(keys.length / MAX_KEYS_PER_ROW);
  if (rowCount > 1 && areKeysHidden) return null;
  return (
    <View style={styles.keypad}>
      {splitIntoRows(keys, Math.ceil(keys.length / rowCount)).map((row, index) => (
        <KeyRow key={index}>{row}</KeyRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ keypad: { gap: spacing.xs } });
