import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useTheme } from '../../theme';
import type { BoardInput } from '../boardProps';
import { Key } from './Key';

export function PencilKey({ input }: { readonly input: BoardInput }): ReactElement {
  const { t } = useTranslation('boards');
  const { colors } = useTheme();
  const { isPencilMode = false } = input.selection;
  return (
    <Key
      testID="key-pencil"
      label={t('pencil')}
      isActive={isPencilMode}
      onPress={() => input.updateSelection({ isPencilMode: !isPencilMode })}
    >
      {(color) => <Icon icon="pencil" size={20} color={isPencilMode ? color : colors.primary} />}
    </Key>
  );
}
