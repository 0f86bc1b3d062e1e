import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useStableCallback } from '../../components/useStableCallback';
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
  /** Replaces the layout of a keypad that needs several rows. */
  readonly renderKeys?: (valueKeys: ReactElement[], toolKeys: ReactElement[]) => ReactElement;
}

function renderNumeralFace(value: number, color: string): ReactNode {
  return <Numeral {...FACE_CENTER} size={FACE_SIZE} value={value} color={color} />;
}

interface ValueKeyProps extends Required<Pick<KeypadProps, 'getKeyLabel' | 'renderFace'>> {
  readonly value: number;
  readonly isActive: boolean;
  readonly isDimmed: boolean;
  readonly onPress: (value: number) => void;
}

/** While `getKeyLabel` and `renderFace` keep their identity, a move skips an unchanged key. */
const ValueKey = memo(function ValueKey({
  value,
  getKeyLabel,
  renderFace,
  onPress,
  ...keyState
}: ValueKeyProps): ReactElement {
  return (
    <Key
      {...keyState}
      testID={`key-${value}`}
      label={getKeyLabel(value)}
      onPress={() => onPress(value)}
    >
      {(color) => <FaceCanvas>{renderFace(value, color)}</FaceCanvas>}
    </Key>
  );
});

/** The keys of a `ValueBoard`, with pencil mode and, if it needs no further row, an eraser. */
export function Keypad({
  controls,
  values,
  copyCount = Infinity,
  getKeyLabel = String,
  renderFace = renderNumeralFace,
  renderKeys,
}: KeypadProps): ReactElement | null {
  const { t } = useTranslation('boards');
  const areKeysHidden = useAreKeysHidden(controls);
  const { input, model } = controls;
  const { target, tool, isPencilMode } = input.selection;
  const editableCell = target !== undefined && isEditable(controls, target) ? target : undefined;

  const pressValue = useStableCallback((value: number) => {
    if (editableCell === undefined) {
      input.updateSelection({ target: undefined, tool: value === tool ? undefined : value });
    } else if (model.domains[editableCell].includes(value)) {
      input.makeMove(createValueMove(controls, editableCell, value, isPencilMode));
    }
  });

  function pressEraser(): void {
    if (editableCell === undefined) input.updateSelection({ tool: undefined });
    else input.makeMove(createEraseMove(controls, editableCell));
  }

  const keys = values.map((value) => (
    <ValueKey
      key={value}
      {...{ value, getKeyLabel, renderFace }}
      isActive={tool === value}
      isDimmed={controls.values.filter((other) => other === value).length >= copyCount}
      onPress={pressValue}
    />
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
  if (rowCount > 1 && renderKeys) {
    return renderKeys(keys.slice(0, values.length), keys.slice(values.length));
  }
  return (
    <View style={styles.keypad}>
      {splitIntoRows(keys, Math.ceil(keys.length / rowCount)).map((row, index) => (
        <KeyRow key={index}>{row}</KeyRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ keypad: { gap: spacing.xs } });
