import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { selectSolvedDayIndexes, selectTrecenaState } from '../../progress/selectors';
import { useAppSelector } from '../../state/hooks';
import { getTrecenaName } from '../dayNames';
import { getTrecenaCentreAngle, WHEEL_UNITS } from '../graphic/geometry';
import { getPolarPoint } from '../graphic/polar';
import { countSolvedDays } from '../wheelLayout';

/** In wheel units: the largest square that stays inside one sector. */
const TARGET_RADIUS = 174;
const TARGET_SIZE = 47;

interface TrecenaTargetProps {
  trecena: number;
  wheelSize: number;
  onPress: (trecena: number) => void;
}

/** A trecena's element for screen readers, switches and keyboards. Touch uses the whole sector. */
export function TrecenaTarget({ trecena, wheelSize, onPress }: TrecenaTargetProps): ReactElement {
  const { t } = useTranslation('wheel');
  const trecenaState = useAppSelector((state) => selectTrecenaState(state, trecena));
  const solvedCount = countSolvedDays(trecena, useAppSelector(selectSolvedDayIndexes));
  const scale = wheelSize / WHEEL_UNITS;
  const angle = getTrecenaCentreAngle(trecena);
  const centre = getPolarPoint(TARGET_RADIUS * scale, angle);
  const size = TARGET_SIZE * scale;

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={t(`sector.${trecenaState}`, {
        trecena,
        sign: getTrecenaName(trecena),
        solvedCount,
      })}
      onPress={() => onPress(trecena)}
      style={{
        position: 'absolute',
        left: (wheelSize - size) / 2 + centre.x,
        top: (wheelSize - size) / 2 + centre.y,
        width: size,
        height: size,
        transform: [{ rotate: `${angle}deg` }],
      }}
      testID={`trecena-${trecena}`}
    />
  );
}
