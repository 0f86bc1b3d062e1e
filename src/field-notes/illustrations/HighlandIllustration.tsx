import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { daySigns } from '../../art/daySigns';
import { boardColors, createThemedStyles, radii, useTheme } from '../../theme';
import { CHUWEN_SIGN_INDEX } from '../articles/articleIndex';
import { NumeralShape } from './NumeralShape';

const WIDTH = 350;
const HEIGHT = 200;
const BAND_TOP = 178;
const BAND_REPEAT = 22;
const MAIZE_CENTERS = [22, 52, 82, 268, 298, 328];

const FAR_RIDGE =
  'M0 128L22 112L58 58L68 61L76 57L118 118L232 126L276 74L290 76L326 112L350 100V200H0Z';
const NEAR_RIDGE = 'M0 150Q60 122 130 146T250 144T350 136V200H0Z';
const WOVEN_DIAMONDS = Array.from(
  { length: Math.ceil(WIDTH / BAND_REPEAT) },
  (_, index) => `M${index * BAND_REPEAT + 2} ${BAND_TOP + 11}l8 -7l8 7l-8 7Z`,
).join('');

/** The sign 8 B’atz’ rising over highland maize fields. It shows no ruins: the subject is today. */
export function HighlandIllustration(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={WIDTH} height={HEIGHT} fill={colors.sky} />
        <Circle cx={175} cy={84} r={78} fill={boardColors.board} opacity={0.16} />
        <Path d={FAR_RIDGE} fill={colors.skylineMiddle} />
        <Circle cx={175} cy={84} r={64} fill={boardColors.tile} stroke={boardColors.line} />
        <Circle cx={175} cy={84} r={58} fill="none" stroke={boardColors.clay} strokeWidth={1.5} />
        <NumeralShape value={8} x={143} y={84} size={54} color={boardColors.clay} isUpright />
        <ArtShape
          art={daySigns[CHUWEN_SIGN_INDEX]}
          x={190}
          y={84}
          size={64}
          color={boardColors.given}
        />
        <Path d={NEAR_RIDGE} fill={boardColors.forest} />
        {MAIZE_CENTERS.map((x) => (
          <ArtShape
            key={x}
            art={boardPieces.maize}
            x={x}
            y={160}
            size={36}
            color={boardColors.board}
          />
        ))}
        <Rect y={BAND_TOP} width={WIDTH} height={HEIGHT - BAND_TOP} fill={boardColors.clay} />
        <Path
          d={WOVEN_DIAMONDS}
          fill={boardColors.evidence}
          stroke={boardColors.board}
          strokeWidth={1.6}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
