import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { daySigns } from '../../art/daySigns';
import { icons } from '../../art/icons';
import { getTzolkinDate } from '../../calendar/tzolkin';
import { AppText, Icon, TypePlate } from '../../components';
import { formatList } from '../../i18n/formatList';
import { useLocale } from '../../i18n/useLocale';
import { getPiece, PIECES } from '../../puzzles/content';
import type { Layer } from '../../puzzles/keystone';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { createThemedStyles, goldRamp, radii, spacing, useIsCompact, useTheme } from '../../theme';
import { getOutputLetters } from '../keystoneMarkers';

const MAX_FONT_SCALE = 1.15;

function GoldCoin({ label }: { label: string | number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.coin}>
      <AppText variant="captionBold" color="onGold" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </View>
  );
}

function TokenChip({ dayIndex, value }: { dayIndex: number; value: number }): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const name = usePuzzleText(getPiece(dayIndex).typeId).getText('name');
  const day = dayIndex + 1;
  const sign = daySigns[getTzolkinDate(dayIndex).signIndex];
  return (
    <View
      accessible
      accessibilityLabel={t('keystone.tokenLabel', { value, day, name })}
      style={styles.source}
      testID={`keystone-token-${dayIndex}`}
    >
      <View style={[styles.chip, isCompact && styles.compactChip]}>
        <View style={styles.row}>
          {!isCompact && <Icon icon={sign} size={22} color={colors.goldText} />}
          <AppText
            variant="captionBold"
            color="goldText"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.fill}
          >
            {t('header.day', { day })}
          </AppText>
          <GoldCoin label={value} />
        </View>
        {!isCompact && (
          <AppText variant="small" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1}>
            {name}
          </AppText>
        )}
      </View>
      <View style={styles.cord} />
    </View>
  );
}

interface KeystoneInputsProps {
  layers: readonly Layer[];
  layerIndex: number;
}

function SealedLayerChip({ layers, layerIndex }: KeystoneInputsProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { typeId } = layers[layerIndex];
  const name = usePuzzleText(typeId).getText('name');
  const letters = getOutputLetters(layers, layerIndex);
  const letterList = formatList(letters, 'and', useLocale());
  return (
    <View
      accessible
      accessibilityLabel={t('keystone.carriedLabel', { name, letters: letterList })}
      style={styles.sealedLayer}
      testID="keystone-carry"
    >
      <View style={[styles.chip, isCompact && styles.compactChip, styles.row]}>
        <TypePlate typeId={typeId} size={isCompact ? 22 : 32} variant="gold" />
        <View style={styles.sealedName}>
          <AppText variant="captionBold" color="goldText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {name}
          </AppText>
          {!isCompact && (
            <AppText variant="small" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('keystone.layerSealed', { layer: layerIndex + 1 })}
            </AppText>
          )}
        </View>
        {letters.map((letter) => (
          <GoldCoin key={letter} label={letter} />
        ))}
      </View>
      <View style={styles.cord} />
    </View>
  );
}

/** Shows where the gold values on a layer come from: earlier pieces, or the layer before it. */
export const KeystoneInputs = memo(function KeystoneInputs({
  layers,
  layerIndex,
}: KeystoneInputsProps): ReactElement {
  const styles = useStyles();
  const { inputs, inputValues } = layers[layerIndex];
  return (
    <View style={styles.inputs}>
      {layerIndex > 0 && <SealedLayerChip layers={layers} layerIndex={layerIndex - 1} />}
      {inputs.map(
        ({ source }, index) =>
          source.kind === 'token' && (
            <TokenChip key={index} dayIndex={source.dayIndex} value={inputValues[index]} />
          ),
      )}
    </View>
  );
});

/** Explains the gold marker on a piece whose answer a keystone uses. */
export function AnswerTokenNote({ dayIndex }: { dayIndex: number }): ReactElement | null {
  const { t } = useTranslation('puzzleSession');
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const keystone = PIECES.find(({ dependsOn }) => dependsOn.includes(dayIndex));
  if (!keystone) return null;
  return (
    <View style={[styles.row, styles.note]} testID="answer-token-note">
      <Icon icon={icons.keystone} size={16} color={colors.goldText} />
      <AppText
        variant={isCompact ? 'small' : 'caption'}
        color="goldText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.noteText}
      >
        {t('keystone.tokenNote', { day: keystone.dayIndex + 1 })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputs: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs + 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  source: { flex: 1, maxWidth: 150 },
  sealedLayer: { flexShrink: 1 },
  sealedName: { flexShrink: 1, paddingLeft: spacing.xs, paddingRight: spacing.md },
  chip: {
    paddingHorizontal: spacing.sm - 1,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: goldRamp.dark,
    backgroundColor: colors.surface,
  },
  compactChip: { paddingVertical: 2, paddingRight: 3 },
  coin: {
    minWidth: 24,
    height: 24,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: goldRamp.dark,
    backgroundColor: goldRamp.main,
  },
  cord: { alignSelf: 'center', width: 3, height: 7, backgroundColor: goldRamp.dark },
  note: { justifyContent: 'center', paddingTop: spacing.sm - 2 },
  noteText: { flexShrink: 1 },
}));
