import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View, StyleSheet } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';

import type { Art } from '../art/art';
import { ArtIcon } from '../art/ArtIcon';
import { ArtPaths } from '../art/ArtPaths';
import { ArtShape } from '../art/ArtShape';
import { dailyStela } from '../art/dailyStela';
import { daySigns } from '../art/daySigns';
import { periodSigns } from '../art/periodSigns';
import { skyline } from '../art/skyline';
import { LONG_COUNT_PERIODS } from '../calendar/longCount';
import { getDaySignName } from '../calendar/tzolkin';
import { NumeralShape } from '../field-notes/illustrations/NumeralShape';
import type { LocalDate } from '../state/localDate';
import { boardColors, fontFamilies, useTheme } from '../theme';
import { getMayaDate } from './mayaDate';

const STELA_WIDTH = 262;
const STELA_HEIGHT = 386;
const RECESS_GRID = { left: 31, top: 88, columnStep: 97, rowStep: 81, width: 91 };

interface GlyphBlockProps {
  /** Blocks are read in pairs from the top, as on a real stela. */
  index: number;
  value: number;
  name: string;
  art: Art;
  color?: string;
}

function GlyphBlock({
  index,
  value,
  name,
  art,
  color = boardColors.given,
}: GlyphBlockProps): ReactElement {
  const left = RECESS_GRID.left + (index % 2) * RECESS_GRID.columnStep;
  const top = RECESS_GRID.top + Math.floor(index / 2) * RECESS_GRID.rowStep;
  return (
    <G transform={`translate(${left} ${top})`}>
      <NumeralShape value={value} x={20} y={30} size={36} color={color} isUpright />
      <ArtShape art={art} x={63} y={30} size={48} color={color} />
      <Text
        x={RECESS_GRID.width / 2}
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

interface DailyStelaProps {
  date: LocalDate;
  height: number;
}

/** A stela carved with the Long Count and Tzolk’in of `date`, standing behind the treeline. */
export const DailyStela = memo(function DailyStela({
  date,
  height,
}: DailyStelaProps): ReactElement {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { longCountDigits, number, signIndex } = getMayaDate(date);
  return (
    <View style={styles.scene}>
      <Svg
        width={(height * STELA_WIDTH) / STELA_HEIGHT}
        height={height}
        viewBox={`-6 0 ${STELA_WIDTH + 4} ${STELA_HEIGHT}`}
        aria-hidden
      >
        <ArtPaths art={dailyStela} />
        <ArtShape
          art={periodSigns.initialSeries}
          x={125}
          y={46}
          size={72}
          color={boardColors.given}
        />
        {LONG_COUNT_PERIODS.map(({ key, name }, index) => (
          <GlyphBlock
            key={key}
            index={index}
            value={longCountDigits[index]}
            name={name}
            art={periodSigns[key]}
          />
        ))}
        <GlyphBlock
          index={LONG_COUNT_PERIODS.length}
          value={number}
          name={getDaySignName(signIndex)}
          art={daySigns[signIndex]}
          color={boardColors.entry}
        />
      </Svg>
      <View style={styles.treeline}>
        <ArtIcon art={skyline.near} size={windowWidth} color={colors.background} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { alignItems: 'center' },
  treeline: { position: 'absolute', bottom: -10, pointerEvents: 'none' },
});
