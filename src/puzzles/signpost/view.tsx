import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ArtIcon } from '../../art/ArtIcon';
import { lords } from '../../art/lords';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Key } from '../../boards/input/Key';
import { toolIcons } from '../../boards/shapes/toolIcons';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, useTheme } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { createPosition } from './chains';
import { createGraph, getLordName, NO_LORD, type SignpostGivens } from './givens';
import { createUnlinkMove } from './linkMoves';

interface LordStripProps {
  readonly label: string;
  readonly selectedLord: number;
}

const LordStrip = memo(function LordStrip({ label, selectedLord }: LordStripProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible accessibilityLabel={label} style={styles.strip}>
      {lords.map((art, index) => {
        const isSelected = index + 1 === selectedLord;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <View key={index} style={[styles.lord, isSelected && styles.selectedLord]}>
            <ArtIcon art={art} size={21} color={colors[color]} />
            <AppText variant="smallBold" color={color} maxFontSizeMultiplier={1.2}>
              {getLordName(index + 1)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

/** The nine Lords in order, with that of the selected stone lit, and a key that unlinks it. */
function Controls({ typeId, givens, values, input }: ControlsProps<SignpostGivens>): ReactElement {
  const styles = useStyles();
  const { getText } = usePuzzleText(typeId);
  const graph = useMemo(() => createGraph(givens), [givens]);
  const position = useMemo(() => createPosition(graph, values), [graph, values]);
  const { target } = input.selection;
  const selectedLord = target === undefined ? NO_LORD : position.lords[target];
  const unlinkMove = target === undefined ? undefined : createUnlinkMove(position, target);
  return (
    <View style={styles.row}>
      <LordStrip label={getText('controls.lordOrder')} selectedLord={selectedLord} />
      <View style={styles.unlinkKey}>
        <Key
          testID="key-eraser"
          label={getText('controls.unlink')}
          isDimmed={!unlinkMove}
          onPress={() => unlinkMove && input.makeMove(unlinkMove)}
        >
          {(color) => <Icon icon={toolIcons.eraser} size={22} color={color} />}
        </Key>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  strip: {
    flex: 1,
    flexDirection: 'row',
    padding: 2,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  lord: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  selectedLord: { backgroundColor: colors.primary },
  unlinkKey: { flexDirection: 'row', width: MIN_TOUCH_TARGET },
}));

export const view: PuzzleView<SignpostGivens> = { Board, Controls };
