import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Art } from '../../art/art';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { EMPTY } from '../../engine/model';
import { useIsNarrow } from '../../theme';
import type { BoardInput } from '../boardProps';
import { toolIcons } from '../shapes/toolIcons';
import { Key, KeyRow } from './Key';

export interface PaletteTool {
  readonly value: number;
  readonly label: string;
  readonly icon: Art;
}

interface PaletteProps {
  readonly input: BoardInput;
  /** The tools before Clear, which is added with the value EMPTY. */
  readonly tools: readonly PaletteTool[];
  /** The tool that is active until the player picks one. Give the board the same. */
  readonly initialTool: number;
}

/** Selects what a tap or a drag applies on a board of paint or edges. */
export function Palette({ input, tools, initialTool }: PaletteProps): ReactElement {
  const { t } = useTranslation('boards');
  const allTools = [...tools, { value: EMPTY, label: t('clear'), icon: toolIcons.eraser }];
  const isNarrow = useIsNarrow();
  const hasLabels = allTools.length <= (isNarrow ? 3 : 4);
  return (
    <KeyRow>
      {allTools.map(({ value, label, icon }) => (
        <Key
          key={value}
          testID={`key-${value}`}
          label={label}
          isActive={(input.selection.tool ?? initialTool) === value}
          onPress={() => input.updateSelection({ tool: value, target: undefined })}
        >
          {(color) => (
            <>
              <Icon icon={icon} size={hasLabels ? 20 : 28} color={color} />
              {hasLabels && (
                <AppText
                  variant={allTools.length > 3 ? 'captionBold' : 'bodyBold'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={isNarrow ? 1.1 : 1.2}
                  style={{ color, flexShrink: 1 }}
                >
                  {label}
                </AppText>
              )}
            </>
          )}
        </Key>
      ))}
    </KeyRow>
  );
}
