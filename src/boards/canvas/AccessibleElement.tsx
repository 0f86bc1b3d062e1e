import isEqual from 'fast-deep-equal/react';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../engine/message';
import { usePuzzleTranslator } from '../../i18n/usePuzzleTranslator';
import { formatPlainMessage } from '../../puzzles/formatMessage';
import type { Frame } from '../geometry';
import { getFrameStyle } from './frameStyle';

export type ElementStatus = 'wrong' | 'hinted' | 'completed' | 'unmet';

interface AccessibleElementProps {
  readonly typeId: string;
  readonly testID: string;
  readonly index: number;
  readonly frame: Frame;
  readonly scale: number;
  readonly label: Message;
  readonly status?: ElementStatus;
  readonly isSelected?: boolean;
  readonly onActivate?: (index: number) => void;
}

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** An invisible view that presents one target or clue of a board to screen readers. */
export const AccessibleElement = memo(function AccessibleElement({
  typeId,
  testID,
  index,
  frame,
  scale,
  label,
  status,
  isSelected,
  onActivate,
}: AccessibleElementProps): ReactElement {
  const translate = usePuzzleTranslator(typeId);
  const { t } = useTranslation('boards');
  const activateElement = onActivate && ((): void => onActivate(index));
  return (
    <View
      accessible
      testID={testID}
      accessibilityRole={onActivate ? 'button' : 'text'}
      accessibilityLabel={formatPlainMessage(translate, label)}
      aria-selected={isSelected}
      // Android drops the label of a view whose value text becomes undefined.
      aria-valuetext={status ? t(`status.${status}`) : ''}
      accessibilityActions={onActivate && ACTIVATE_ACTIONS}
      onAccessibilityAction={activateElement}
      onAccessibilityTap={activateElement}
      style={getFrameStyle(frame, scale)}
    />
  );
}, isEqual);
