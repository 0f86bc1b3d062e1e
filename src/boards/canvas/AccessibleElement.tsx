import isEqual from 'fast-deep-equal/react';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Message } from '../../engine/message';
import type { PuzzleTranslator } from '../../i18n/puzzleTranslator';
import { formatPlainMessage } from '../../puzzles/formatMessage';
import type { Frame } from '../geometry';
import { getRelativeFrameStyle } from './frameStyle';

export type ElementStatus = 'wrong' | 'hinted' | 'completed' | 'unmet';

interface AccessibleElementProps {
  /** A prop, because a translation hook in each of a board's elements slows its first render. */
  readonly translate: PuzzleTranslator;
  readonly testID: string;
  readonly index: number;
  readonly frame: Frame;
  readonly boardWidth: number;
  readonly boardHeight: number;
  readonly label: Message;
  readonly status?: ElementStatus;
  readonly isSelected?: boolean;
  readonly onActivate?: (index: number) => void;
}

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** An invisible view that presents one target or clue of a board to screen readers. */
export const AccessibleElement = memo(function AccessibleElement({
  translate,
  testID,
  index,
  frame,
  boardWidth,
  boardHeight,
  label,
  status,
  isSelected,
  onActivate,
}: AccessibleElementProps): ReactElement {
  const activateElement = onActivate && ((): void => onActivate(index));
  return (
    <View
      accessible
      testID={testID}
      accessibilityRole={onActivate ? 'button' : 'text'}
      accessibilityLabel={formatPlainMessage(translate, label)}
      aria-selected={isSelected}
      // Android drops the label of a view whose value text becomes undefined.
      aria-valuetext={status ? translate(`boards:status.${status}`) : ''}
      accessibilityActions={onActivate && ACTIVATE_ACTIONS}
      onAccessibilityAction={activateElement}
      onAccessibilityTap={activateElement}
      style={getRelativeFrameStyle(frame, boardWidth, boardHeight)}
    />
  );
}, isEqual);
