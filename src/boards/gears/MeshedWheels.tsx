import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { addToSignIndex, addToTzolkinNumber, getDaySignName } from '../../calendar/tzolkin';
import { EMPTY } from '../../engine/model';
import { useHaptics } from '../../services/useHaptics';
import { boardColors, fontFamilies, radii } from '../../theme';
import { getFrameStyle } from '../canvas/frameStyle';
import { usePointerGesture } from '../canvas/usePointerGesture';
import { createCenteredFrame, type Frame, type Point } from '../geometry';
import { GearWheel } from './GearWheel';
import {
  getDragTurns,
  MESHED_WHEELS_HEIGHT,
  SIGN_GEOMETRY,
  type WheelTurns,
} from './wheelGeometry';

/** A Tzolk'in date in which either part may be EMPTY. */
interface WheelValues {
  readonly number: number;
  readonly sign: number;
}

interface MeshedWheelsProps {
  /** A frame lower than `MESHED_WHEELS_HEIGHT` crops the wheels above and below the mesh. */
  readonly frame: Frame;
  readonly scale: number;
  /** Undefined while no date is selected. */
  readonly values: WheelValues | undefined;
  readonly isNumberLocked: boolean;
  readonly isSignLocked: boolean;
  /** Called once, when a drag ends. */
  readonly onChange: (values: WheelValues) => void;
}

interface Drag {
  readonly origin: Point;
  readonly point: Point;
  readonly turns: WheelTurns;
}

/** A wheel that has turned less than this, in teeth, keeps an empty value empty. */
const MIN_TURN = 0.2;
const READOUT_FRAME = createCenteredFrame({ ...SIGN_GEOMETRY.center, x: 284 }, 108, 70);

/** A 13-wheel meshed with a 20-wheel. A drag at the mesh turns both; elsewhere, one. */
export function MeshedWheels({
  frame,
  scale,
  values,
  isNumberLocked,
  isSignLocked,
  onChange,
}: MeshedWheelsProps): ReactElement {
  const { t } = useTranslation('boards');
  const haptics = useHaptics();
  const drag = useRef<Drag | undefined>(undefined);
  const [draggedValues, setDraggedValues] = useState<WheelValues>();
  const croppedHeight = (MESHED_WHEELS_HEIGHT - frame.height) / 2;
  const toWheelPoint = ({ x, y }: Point): Point => ({ x: x / scale, y: y / scale + croppedHeight });
  const shownValues = draggedValues ?? values;

  function applyTurns({ number, sign }: WheelValues, turns: WheelTurns): WheelValues {
    const keepsNumber = isNumberLocked || Math.abs(turns.number) < MIN_TURN;
    const keepsSign = isSignLocked || Math.abs(turns.sign) < MIN_TURN;
    return {
      number: keepsNumber
        ? number
        : addToTzolkinNumber(Math.max(1, number), Math.round(turns.number)),
      sign: keepsSign ? sign : addToSignIndex(Math.max(0, sign), Math.round(turns.sign)),
    };
  }

  const gesture = usePointerGesture('wheels-gesture', {
    onPress(viewPoint) {
      const point = toWheelPoint(viewPoint);
      drag.current = { origin: point, point, turns: { number: 0, sign: 0 } };
    },
    onMove(viewPoint) {
      if (!drag.current || !values) return;
      const point = toWheelPoint(viewPoint);
      const step = getDragTurns(drag.current.origin, drag.current.point, point);
      const { number, sign } = drag.current.turns;
      const turns = { number: number + step.number, sign: sign + step.sign };
      drag.current = { ...drag.current, point, turns };
      const nextValues = applyTurns(values, turns);
      if (nextValues.number === shownValues?.number && nextValues.sign === shownValues.sign) return;
      haptics.play('selection');
      setDraggedValues(nextValues);
    },
    onRelease() {
      if (drag.current && values) onChange(applyTurns(values, drag.current.turns));
      setDraggedValues(undefined);
    },
    onCancel: () => setDraggedValues(undefined),
  });

  const { number = EMPTY, sign = EMPTY } = shownValues ?? {};
  const wheelsFrame = { ...frame, x: 0, y: -croppedHeight, height: MESHED_WHEELS_HEIGHT };
  return (
    <View aria-hidden style={[getFrameStyle({ ...frame, radius: radii.lg }, scale), styles.well]}>
      <View style={getFrameStyle(wheelsFrame, scale)}>
        <GearWheel
          kind="number"
          toothIndex={Math.max(0, number - 1)}
          isSet={number !== EMPTY}
          scale={scale}
        />
        <GearWheel
          kind="sign"
          toothIndex={Math.max(0, sign)}
          isSet={sign !== EMPTY}
          scale={scale}
        />
        <View style={[getFrameStyle(READOUT_FRAME, scale), styles.readout]}>
          {shownValues && (
            <Text allowFontScaling={false} style={[styles.date, { fontSize: 19 * scale }]}>
              {`${number === EMPTY ? '?' : number} ${sign === EMPTY ? '?' : getDaySignName(sign)}`}
            </Text>
          )}
          <Text allowFontScaling={false} style={[styles.caption, { fontSize: 14 * scale }]}>
            {t(shownValues ? 'wheels.dragToTurn' : 'wheels.selectDate')}
          </Text>
        </View>
      </View>
      <GestureDetector gesture={gesture}>
        <View testID="meshed-wheels" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { backgroundColor: '#4A3A26', overflow: 'hidden' },
  readout: { alignItems: 'center', justifyContent: 'center' },
  date: { fontFamily: fontFamilies.serifBold, color: boardColors.given },
  caption: { fontFamily: fontFamilies.sans, color: boardColors.given, textAlign: 'center' },
});
