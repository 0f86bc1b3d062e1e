import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { icons } from '../../art/icons';
import { Icon, IconButton, PressableBase } from '../../components';
import { selectIsLeftHanded } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { MIN_TOUCH_TARGET, spacing, useIsCompact, useTheme } from '../../theme';
import type { PuzzleCommands } from '../usePuzzleCommands';
import { SealButton } from './SealButton';

interface ActionBarProps {
  commands: PuzzleCommands;
  canUndo: boolean;
  canRedo: boolean;
  canReset: boolean;
  /** Shows the button that opens the hints, in place of the hint tray. */
  hasHintButton: boolean;
  isKeystoneLayer: boolean;
}

/** Undo, redo, reset and Seal. Seal sits under the thumb: on the left for a left-handed player. */
export const ActionBar = memo(function ActionBar({
  commands,
  canUndo,
  canRedo,
  canReset,
  hasHintButton,
  isKeystoneLayer,
}: ActionBarProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const { colors } = useTheme();
  const isLeftHanded = useAppSelector(selectIsLeftHanded);
  const size = useIsCompact() ? MIN_TOUCH_TARGET : 50;
  const buttonProps = { variant: 'raised', size } as const;
  const sealLabel = t(isKeystoneLayer ? 'actions.sealLayer' : 'actions.seal');
  const sealBoard = useCallback(() => commands.seal(), [commands]);

  function resetBoard(): void {
    commands.reset();
    AccessibilityInfo.announceForAccessibility(t('actions.resetDone'));
  }

  const hintButton = hasHintButton && (
    <PressableBase
      accessibilityLabel={t('hints.menu')}
      onPress={commands.openHintMenu}
      radius={size / 2}
      faceColor={colors.surface}
      borderColor={colors.ink}
      faceStyle={{ width: size, height: size }}
      testID="hint-menu"
    >
      <Icon icon={icons.hintLook} size={26} color={colors.ink} />
    </PressableBase>
  );

  return (
    <View
      style={[styles.bar, hasHintButton && styles.tight, isLeftHanded && styles.mirrored]}
      testID="action-bar"
    >
      <View style={[styles.group, hasHintButton && styles.tight]}>
        {isLeftHanded && hintButton}
        <IconButton
          {...buttonProps}
          icon="arrow-undo-outline"
          accessibilityLabel={t('actions.undo')}
          isDisabled={!canUndo}
          onPress={commands.undo}
          testID="undo-button"
        />
        <IconButton
          {...buttonProps}
          icon="arrow-redo-outline"
          accessibilityLabel={t('actions.redo')}
          isDisabled={!canRedo}
          onPress={commands.redo}
          testID="redo-button"
        />
        <IconButton
          {...buttonProps}
          icon="refresh-outline"
          accessibilityLabel={t('actions.reset')}
          isDisabled={!canReset}
          onPress={resetBoard}
          testID="reset-button"
        />
        {!isLeftHanded && hintButton}
      </View>
      <SealButton
        label={hasHintButton ? t('actions.seal') : sealLabel}
        accessibilityLabel={sealLabel}
        height={size}
        isNarrow={hasHintButton}
        onPress={sealBoard}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  mirrored: { flexDirection: 'row-reverse' },
  group: { flexDirection: 'row', gap: spacing.sm },
  tight: { gap: spacing.xs + 1 },
});
