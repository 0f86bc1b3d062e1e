import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { typeIcons } from '../../art/typeIcons';
import { AppText, Icon, TypePlate, type PlateVariant } from '../../components';
import { formatList } from '../../i18n/formatList';
import { useLocale } from '../../i18n/useLocale';
import type { Layer } from '../../puzzles/keystone';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { getOutputLetters } from '../keystoneMarkers';

const STEP_INSET = 10;
const STEP_HEIGHT = 40;
/** The height that the board and the inputs above it keep. */
const MIN_HEIGHT_ABOVE_PYRAMID = 335;
const MAX_FONT_SCALE = 1.15;

interface LayersProps {
  layers: readonly Layer[];
  layerIndex: number;
}

/** The dashed slots that the outputs of layer `layerIndex` will fill. */
function OutputSlots({
  layers,
  layerIndex,
  isActive,
}: LayersProps & { isActive: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slots}>
      {getOutputLetters(layers, layerIndex).map((letter) => (
        <View key={letter} style={[styles.slot, isActive && styles.activeSlot]}>
          <AppText
            variant="captionBold"
            color={isActive ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={1}
          >
            {letter}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function PyramidStep({
  layers,
  layerIndex,
  isNext,
}: LayersProps & { isNext: boolean }): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const { colors } = useTheme();
  const styles = useStyles();
  const { typeId } = layers[layerIndex];
  const name = usePuzzleText(typeId).getText('name');
  const letters = formatList(getOutputLetters(layers, layerIndex - 1), 'and', useLocale());
  const { outputKind, outputCells } = layers[layerIndex - 1];
  const stepsBelow = layers.length - 1 - layerIndex;
  return (
    <View
      accessible
      accessibilityLabel={t('keystone.receivesLabel', { layer: layerIndex + 1, name, letters })}
      style={[styles.step, { marginHorizontal: stepsBelow * STEP_INSET, zIndex: stepsBelow }]}
    >
      <AppText variant="bodyBold" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {layerIndex + 1}
      </AppText>
      <Icon icon={typeIcons[typeId]} size={26} color={colors.textMuted} />
      <AppText
        variant="bodyBold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.fill}
      >
        {name}
      </AppText>
      {outputKind && (
        <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1}>
          {t(`keystone.outputs.${outputKind}`, { count: outputCells.length })}
        </AppText>
      )}
      <OutputSlots layers={layers} layerIndex={layerIndex - 1} isActive={isNext} />
    </View>
  );
}

export function canFitPyramid(stageHeight: number, stepCount: number): boolean {
  return stepCount > 0 && stageHeight - stepCount * STEP_HEIGHT >= MIN_HEIGHT_ABOVE_PYRAMID;
}

/** The layers still to come, as the steps of a pyramid under the board. */
export const LayerPyramid = memo(function LayerPyramid({
  layers,
  layerIndex,
}: LayersProps): ReactElement {
  return (
    <View testID="layer-pyramid">
      {layers.map(
        (_layer, index) =>
          index > layerIndex && (
            <PyramidStep
              key={index}
              layers={layers}
              layerIndex={index}
              isNext={index === layerIndex + 1}
            />
          ),
      )}
    </View>
  );
});

function getPlateVariant(index: number, activeIndex: number): PlateVariant {
  if (index === activeIndex) return 'jade';
  return index < activeIndex ? 'gold' : 'dim';
}

/** The pyramid collapsed to one row. */
export const LayerRow = memo(function LayerRow({ layers, layerIndex }: LayersProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const styles = useStyles();
  const label = t('keystone.layer', { layer: layerIndex + 1, total: layers.length });
  return (
    <View accessible accessibilityLabel={label} style={styles.row} testID="layer-row">
      <AppText
        variant="smallBold"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.rowLabel}
      >
        {label}
      </AppText>
      {layers.map(({ typeId }, index) => (
        <View key={index} style={styles.slots}>
          <TypePlate typeId={typeId} size={26} variant={getPlateVariant(index, layerIndex)} />
          {index === layerIndex && <OutputSlots layers={layers} layerIndex={index} isActive />}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  // Each step starts behind the one above it.
  step: {
    height: STEP_HEIGHT + spacing.sm,
    marginTop: -spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 3px 0 ${colors.base}`,
  },
  slots: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  slot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    backgroundColor: colors.background,
  },
  activeSlot: { borderColor: colors.primary },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: spacing.xs + 1,
  },
  rowLabel: { flexShrink: 1, marginRight: spacing.xs },
}));
