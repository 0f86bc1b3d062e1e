import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, EnterView, Icon, TypePlate } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { usePuzzleText } from '../puzzles/usePuzzleText';
import { createThemedStyles, spacing, useIsTextLarge, useIsWide, useTheme } from '../theme';
import type { FamilyEntry } from './families';
import { NumeralIcon } from './NumeralIcon';

function TypeButton({ typeId, isMet }: { typeId: string; isMet: boolean }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  // In the light theme a dim plate has nearly the colour of a limestone one.
  const isFaded = useTheme().scheme === 'light' && !isMet;
  const isWide = useIsWide();
  const name = usePuzzleText(typeId).getText('name');
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={isMet ? name : t('unmetLabel', { name })}
      onPress={() => navigation.navigate('PuzzleGuide', { typeId })}
      style={({ pressed }) => [
        styles.type,
        isTextLarge && styles.largeTextType,
        isWide && styles.wideType,
        pressed && styles.typePressed,
      ]}
      testID={`type-${typeId}`}
    >
      <View style={isFaded && styles.fadedPlate}>
        <TypePlate typeId={typeId} size={isWide ? 76 : 52} variant={isMet ? 'limestone' : 'dim'} />
      </View>
      <AppText
        variant="caption"
        color={isMet ? 'text' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </AppText>
    </Pressable>
  );
}

interface FamilySectionProps {
  entry: FamilyEntry;
  metTypeIds: readonly string[];
  isExpanded: boolean;
  onToggle: () => void;
}

/** A family's row, which expands into a plate per puzzle type. */
export function FamilySection({
  entry,
  metTypeIds,
  isExpanded,
  onToggle,
}: FamilySectionProps): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const { colors } = useTheme();
  const styles = useStyles();
  const family = t(`families.${entry.family}`);
  const progress = { met: entry.metCount, total: entry.typeIds.length };
  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={t('familyLabel', { family, ...progress })}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={({ pressed }) => [styles.row, pressed && styles.rowPressed]}
        testID={`family-${entry.family}`}
      >
        <NumeralIcon value={entry.ordinal} color={isExpanded ? colors.primary : colors.textMuted} />
        <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.name}>
          {family}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('familyProgress', progress)}
        </AppText>
        <Icon
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color={colors.textMuted}
        />
      </Pressable>
      {isExpanded && (
        <EnterView style={styles.types} testID="family-types">
          {entry.typeIds.map((typeId) => (
            <TypeButton key={typeId} typeId={typeId} isMet={metTypeIds.includes(typeId)} />
          ))}
        </EnterView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowPressed: { backgroundColor: colors.surfaceRaised },
  name: { flex: 1 },
  types: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingBottom: spacing.md },
  type: { width: '33.3%', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 1 },
  largeTextType: { width: '50%' },
  wideType: { width: '16.6%' },
  fadedPlate: { opacity: 0.55 },
  typePressed: { opacity: 0.6 },
}));
