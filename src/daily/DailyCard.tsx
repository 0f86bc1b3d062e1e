import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { icons } from '../art/icons';
import { AppText, Card, Plate, TypePlate, type PlateVariant } from '../components';
import { getPuzzleType } from '../puzzles/registry';
import { usePuzzleText } from '../puzzles/usePuzzleText';
import { useAppSelector } from '../state/hooks';
import type { LocalDate } from '../state/localDate';
import { spacing, useIsCompact, useIsTextLarge } from '../theme';
import { selectDailyRecord, selectDailyStatus, type DailyStatus } from './selectors';

const PLATE_SIZE = 52;

type PieceStatus = Exclude<DailyStatus, 'locked'>;

const PLATE_VARIANTS: Record<PieceStatus, PlateVariant> = {
  open: 'limestone',
  inProgress: 'jade',
  solved: 'gold',
};

interface SummaryProps {
  plate: ReactNode;
  title: string;
  caption: string;
}

function Summary({ plate, title, caption }: SummaryProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={styles.summary}>
      {!isTextLarge && plate}
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

function PieceSummary({ typeId, status }: { typeId: string; status: PieceStatus }): ReactElement {
  const { t } = useTranslation(['daily', 'fieldNotes']);
  const text = usePuzzleText(typeId);
  const family = t(`fieldNotes:families.${getPuzzleType(typeId).family}`);
  return (
    <Summary
      plate={<TypePlate typeId={typeId} size={PLATE_SIZE} variant={PLATE_VARIANTS[status]} />}
      title={text.getText('name')}
      caption={t(`${status}.caption`, { family })}
    />
  );
}

/** The piece of `date`, or before the first solve an invitation to restore a day. */
export function DailyCard({
  date,
  children,
}: {
  date: LocalDate;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('daily');
  const isCompact = useIsCompact();
  const status = useAppSelector((state) => selectDailyStatus(state, date));
  const record = useAppSelector((state) => selectDailyRecord(state, date));
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]} testID="daily-card">
      {status === 'locked' ? (
        <Summary
          plate={<Plate art={icons.dailySun} size={PLATE_SIZE} variant="outlined" />}
          title={t('locked.title')}
          caption={t('locked.caption')}
        />
      ) : (
        record && <PieceSummary typeId={record.typeId} status={status} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  compactCard: { paddingVertical: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
