import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TZOLKIN_LENGTH } from '../../calendar/tzolkin';
import { Backdrop, IconButton, Screen, TopBar } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectSolvedDayIndexes, selectTrecenaState } from '../../progress/selectors';
import { useAppSelector, useAppStore } from '../../state/hooks';
import {
  goldRamp,
  MAX_CONTENT_WIDTH,
  spacing,
  useIsCompact,
  useScreenMargin,
  useTheme,
} from '../../theme';
import { InkMeter } from '../../wallet/InkMeter';
import { GildingWheel } from '../GildingWheel';
import { Glow } from '../graphic/Glow';
import { createWholeViewport } from '../graphic/viewport';
import { selectOpenTrecena } from '../selectors';
import { selectPendingDayIndexes } from '../wheelDisplaySlice';
import { useWheelZoom } from './useWheelZoom';
import { WheelActions } from './WheelActions';
import { CompactWheelHeading, WheelHeading } from './WheelHeading';
import { WheelPanel } from './WheelPanel';
import { WheelTouchArea } from './WheelTouchArea';

const MAX_WHEEL_SIZE = 680;

/** `panelHeight` fits the chip and the card; `horizonOffset` puts the skyline's foot behind the card. */
const REGULAR_METRICS = {
  wheelMargin: spacing.sm,
  panelHeight: 142,
  horizonOffset: 76,
  gap: spacing.md,
};
const COMPACT_METRICS = {
  wheelMargin: spacing.xs,
  panelHeight: 108,
  horizonOffset: 70,
  gap: spacing.sm,
};

export function WheelHome(): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { colors, scheme } = useTheme();
  const window = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const margin = useScreenMargin();
  const isCompact = useIsCompact();
  const solvedDayIndexes = useAppSelector(selectSolvedDayIndexes);
  const pendingDayIndexes = useAppSelector((state) => selectPendingDayIndexes(state, 'wheel'));
  const openTrecena = useAppSelector(selectOpenTrecena);

  const [selectedTrecena, setSelectedTrecena] = useState<number>();
  const lockedTrecena = useAppSelector((state) =>
    selectedTrecena !== undefined && selectTrecenaState(state, selectedTrecena) === 'locked'
      ? selectedTrecena
      : undefined,
  );
  useFocusEffect(useCallback(() => () => setSelectedTrecena(undefined), []));

  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const [stage, setStage] = useState({ y: window.height * 0.15, height: window.height * 0.46 });
  const wheelSize = Math.floor(
    Math.min(window.width - 2 * metrics.wheelMargin, stage.height, MAX_WHEEL_SIZE),
  );
  const viewport = useMemo(() => createWholeViewport(wheelSize), [wheelSize]);
  const zoom = useWheelZoom(wheelSize, topInset + stage.y + stage.height / 2);

  const selectTrecena = (trecena: number): void => {
    setSelectedTrecena(trecena);
    if (selectTrecenaState(store.getState(), trecena) !== 'locked') zoom.openTrecena(trecena);
  };
  const isComplete = solvedDayIndexes.length === TZOLKIN_LENGTH;
  const stoneGlowColor = scheme === 'dark' ? colors.primaryBase : colors.surface;

  return (
    <Screen
      testID="wheel-screen"
      isScrollable={false}
      margin={0}
      maxWidth={window.width}
      backdrop={
        <Backdrop
          tone={isComplete ? 'gold' : 'jade'}
          horizonY={topInset + stage.y + stage.height + metrics.horizonOffset}
        />
      }
    >
      <Animated.View style={[styles.foreground, zoom.fadeStyle]}>
        <TopBar
          leading={<InkMeter onPress={() => navigation.navigate('Shop')} />}
          trailing={
            <IconButton
              icon="help"
              accessibilityLabel={t('actions.help')}
              onPress={() => navigation.navigate('FieldNotes')}
              testID="open-help"
            />
          }
        >
          {isCompact && <CompactWheelHeading />}
        </TopBar>
        {!isCompact && <WheelHeading />}
      </Animated.View>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        <Animated.View style={[styles.wheel, zoom.zoomStyle]}>
          <Glow
            size={wheelSize}
            color={isComplete ? goldRamp.dark : stoneGlowColor}
            opacity={isComplete ? 0.6 : 0.35}
          />
          <WheelTouchArea size={wheelSize} selectedTrecena={lockedTrecena} onSelect={selectTrecena}>
            <GildingWheel
              screen="wheel"
              viewport={viewport}
              solvedDayIndexes={solvedDayIndexes}
              pendingDayIndexes={pendingDayIndexes}
              openTrecena={openTrecena}
            />
          </WheelTouchArea>
        </Animated.View>
      </View>
      <Animated.View
        style={[styles.controls, { paddingHorizontal: margin, gap: metrics.gap }, zoom.fadeStyle]}
      >
        <View style={{ minHeight: metrics.panelHeight }}>
          <WheelPanel
            lockedTrecena={lockedTrecena}
            onSelectTrecena={selectTrecena}
            onCloseNotice={() => setSelectedTrecena(undefined)}
          />
        </View>
        <WheelActions />
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  foreground: { zIndex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wheel: { position: 'absolute' },
  controls: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
