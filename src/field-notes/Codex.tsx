import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { ArtShape } from '../art/ArtShape';
import type { PuzzleFamily } from '../puzzles/puzzleType';
import { boardColors } from '../theme';
import type { FamilyEntry } from './families';
import { FAMILY_ART } from './illustrations/familyArt';
import { NumeralShape } from './illustrations/NumeralShape';

const LEAF_WIDTH = 58;
const LEAF_HEIGHT = 118;
/** How far a leaf's two sides differ in height, which makes the screenfold. */
const FOLD_DEPTH = 12;
const EDGE_HEIGHT = 4;
const CODEX_HEIGHT = LEAF_HEIGHT + FOLD_DEPTH + EDGE_HEIGHT;

interface LeafProps {
  entry: FamilyEntry;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function Leaf({ entry: { family, ordinal }, width, isSelected, onPress }: LeafProps): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const { emblem, motifs } = FAMILY_ART[family];
  const isDescending = ordinal % 2 === 1;
  const slope = (isDescending ? FOLD_DEPTH : -FOLD_DEPTH) / LEAF_WIDTH;
  const color = isSelected ? boardColors.entry : boardColors.given;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={t(`families.${family}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
      testID={`codex-leaf-${family}`}
    >
      <Svg
        width={width}
        height={(width * CODEX_HEIGHT) / LEAF_WIDTH}
        viewBox={`0 0 ${LEAF_WIDTH} ${CODEX_HEIGHT}`}
        aria-hidden
      >
        <G transform={`matrix(1 ${slope} 0 1 0 ${isDescending ? 0 : FOLD_DEPTH})`}>
          <Rect width={LEAF_WIDTH} height={LEAF_HEIGHT + EDGE_HEIGHT} fill={boardColors.base} />
          <Rect
            width={LEAF_WIDTH}
            height={LEAF_HEIGHT}
            fill={isDescending ? boardColors.board : boardColors.recess}
          />
          <Path
            d="M4 5H54V113H4ZM4 33H54M4 89H54"
            fill="none"
            stroke={isSelected ? boardColors.entry : boardColors.clay}
            strokeWidth={isSelected ? 2 : 1.2}
          />
          <NumeralShape value={ordinal} x={29} y={19} size={30} color={color} />
          <ArtShape art={emblem} x={29} y={61} size={44} color={color} />
          {motifs.slice(0, 3).map((art, index) => (
            <ArtShape
              key={index}
              art={art}
              x={14 + index * 15}
              y={101}
              size={14}
              color={boardColors.given}
            />
          ))}
        </G>
      </Svg>
    </Pressable>
  );
}

interface CodexProps {
  entries: readonly FamilyEntry[];
  maxWidth: number;
  selectedFamily: PuzzleFamily | undefined;
  onSelect: (family: PuzzleFamily) => void;
}

/** A screenfold book with one leaf per family. */
export function Codex({ entries, maxWidth, selectedFamily, onSelect }: CodexProps): ReactElement {
  const leafWidth = Math.floor(maxWidth / entries.length);
  return (
    <View style={styles.codex}>
      {entries.map((entry) => (
        <Leaf
          key={entry.family}
          entry={entry}
          width={leafWidth}
          isSelected={entry.family === selectedFamily}
          onPress={() => onSelect(entry.family)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  codex: { flexDirection: 'row' },
  pressed: { opacity: 0.75 },
});
