import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View, StyleSheet } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';

import type { Art } from '../art/art';
import { ArtIcon } from '../art/ArtIcon';
import { ArtPaths } from '../art/ArtPaths';
import { ArtShape } from '../art/ArtShape';
import { daySigns } from '../art/daySigns';
import { periodSigns } from '../art/periodSigns';
import { skyline } from '../art/skyline';
import { LONG_COUNT_PERIODS } from '../calendar/longCount';
import { getDaySignName } from '../calendar/tzolkin';
import { NumeralShape } from '../field-notes/illustrations/NumeralShape';
import type { LocalDate } from '../state/localDate';
import { boardColors, fontFamilies, useTheme } from '../theme';
import { getMayaDate } from './mayaDate';
import type { Monument } from './monuments';

const RECESS_WIDTH = 91;

interface GlyphBlockProps {
  recesses: Monument['recesses'];
  index: number;
  value: number;
  name: string;
  art: Art;
  color?: string;
}

function GlyphBlock({
  recesses,
  index,
  value,
  name,
  art,
  color = boardColors.given,
}: GlyphBlockProps): ReactElement {
  const left = recesses.left + (index % recesses.columnCount) * recesses.columnStep;
  const top = recesses.top + Math.floor(index / recesses.columnCount) * recesses.rowStep;
  return (
    <G transform={`translate(${left} ${top})`}>
      <NumeralShape value={value} x={20} y={30} size={36} color={color} isUpright />
      <ArtShape art={art} x={63} y={30} size={48} color={color} />
      <Text
        x={RECESS_WIDTH / 2}
        y={69}
        textAnchor="middle"
        fontFamily={fontFamilies.sansBold}
        fontSize={15}
        fill={boardColors.given}
      >
        {`${value} ${name}`}
      </Text>
    </G>
  );
}

interface DailyMonumentProps {
  monument: Monument;
  date: LocalDate;
  height: number;
}

/** A stone carved with the Long Count and Tzolk’in of `date`, standing behind the treeline. */
export const DailyMonument = memo(function DailyMonument({
  monument,
  date,
  height,
}: DailyMonumentProps): ReactElement {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { longCountDigits, number, signIndex } = getMayaDate(date);
  const { art, viewBox, introductoryGlyph, recesses, treelineOffset } = monument;
  return (
    <View style={styles.scene}>
      <Svg
        width={(height * viewBox.width) / viewBox.height}
        height={height}
        viewBox={`${viewBox.x} 0 ${viewBox.width} ${viewBox.height}`}
        aria-hidden
      >
        <ArtPaths art={art} />
        <ArtShape
          art={periodSigns.initialSeries}
          {...introductoryGlyph}
          color={boardColors.given}
        />
        {LONG_COUNT_PERIODS.map(({ key, name }, index) => (
          <GlyphBlock
            key={key}
            recesses={recesses}
            index={index}
            value={longCountDigits[index]}
            name={name}
            art={periodSigns[key]}
          />
        ))}
        <GlyphBlock
          recesses={recesses}
          index={LONG_COUNT_PERIODS.length}
          value={number}
          name={getDaySignName(signIndex)}
          art={daySigns[signIndex]}
          color={boardColors.entry}
        />
      </Svg>
      <View style={[styles.treeline, { bottom: -treelineOffset }]}>
        <ArtIcon art={skyline.near} size={windowWidth} color={colors.background} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { alignItems: 'center' },
  treeline: { position: 'absolute', pointerEvents: 'none' },
});
