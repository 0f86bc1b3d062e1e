import type { ReactElement } from 'react';

import type { Art } from '../../art/art';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import type { ControlsProps } from '../boardProps';
import { toolIcons } from '../shapes/toolIcons';
import { Palette } from './Palette';

interface PresencePaletteProps {
  readonly controls: ControlsProps;
  /** The icon of the piece. */
  readonly icon: Art;
}

/** A piece, a cross and Clear, named by the type's texts `tools.present` and `tools.absent`. */
export function PresencePalette({ controls, icon }: PresencePaletteProps): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  const tools = [
    { value: PRESENT, label: getText('tools.present'), icon },
    { value: ABSENT, label: getText('tools.absent'), icon: toolIcons.cross },
  ];
  return <Palette input={controls.input} tools={tools} initialTool={PRESENT} />;
}
