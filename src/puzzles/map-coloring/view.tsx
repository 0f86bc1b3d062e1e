import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER, FaceCanvas, Key, KeyRow } from '../../boards/input/Key';
import { PencilKey } from '../../boards/input/PencilKey';
import { BoardText } from '../../boards/shapes/BoardText';
import { toolIcons } from '../../boards/shapes/toolIcons';
import { Icon } from '../../components/Icon';
import { EMPTY } from '../../engine/model';
import { BearerBadge } from '../BearerBadge';
import { BEARER_DIRECTIONS } from '../bearers';
import { usePuzzleText } from '../usePuzzleText';
import { Board, getActiveTool } from './Board';
import type { MapGivens } from './givens';

/** A palette of the four directions, which also paints pencil marks. */
function Controls({ typeId, input }: ControlsProps<MapGivens>): ReactElement {
  const { t } = useTranslation('boards');
  const { getText } = usePuzzleText(typeId);
  const getToolProps = (
    tool: number,
  ): { testID: string; isActive: boolean; onPress: () => void } => ({
    testID: `key-${tool}`,
    isActive: getActiveTool(input) === tool,
    onPress: () => input.updateSelection({ tool }),
  });
  return (
    <KeyRow>
      {BEARER_DIRECTIONS.map((name, direction) => (
        <Key key={name} {...getToolProps(direction)} label={getText(`directions.${name}`)}>
          {(color) => (
            <FaceCanvas>
              <BearerBadge x={FACE_CENTER.x} y={16} bearer={direction} size={24} />
              <BoardText x={FACE_CENTER.x} y={35} size={13} color={color}>
                {getText(`directions.${name}`)}
              </BoardText>
            </FaceCanvas>
          )}
        </Key>
      ))}
      <PencilKey input={input} />
      <Key {...getToolProps(EMPTY)} label={t('clear')}>
        {(color) => <Icon icon={toolIcons.eraser} size={22} color={color} />}
      </Key>
    </KeyRow>
  );
}

export const view: PuzzleView<MapGivens> = { Board, Controls };
