import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectNextDayIndex } from '../../progress/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectActToAnnounce, selectCurrentTrecena, selectOpenTrecena } from '../selectors';
import { actAnnounced } from '../wheelDisplaySlice';
import { formatAct, getFirstTrecena } from '../wheelLayout';
import { ContinueCard } from './ContinueCard';
import { DailyCard } from './DailyCard';
import { LockedNotice } from './LockedNotice';
import { NoticeCard } from './NoticeCard';
import { StatusChip } from './StatusChip';

const ANNOUNCEMENT_KEYS = ['act.announcement2', 'act.announcement3', 'act.announcement4'] as const;

interface WheelPanelProps {
  /** A locked trecena that the player has selected. */
  lockedTrecena: number | undefined;
  onSelectTrecena: (trecena: number) => void;
  onCloseNotice: () => void;
}

/** What to do next: a notice if there is one, otherwise the status chip and the main action. */
export function WheelPanel({
  lockedTrecena,
  onSelectTrecena,
  onCloseNotice,
}: WheelPanelProps): ReactElement {
  const { t } = useTranslation('wheel');
  const dispatch = useAppDispatch();
  const currentTrecena = useAppSelector(selectCurrentTrecena);
  const openTrecena = useAppSelector(selectOpenTrecena);
  const actToAnnounce = useAppSelector(selectActToAnnounce);
  const nextDayIndex = useAppSelector(selectNextDayIndex);

  if (lockedTrecena !== undefined && lockedTrecena !== currentTrecena) {
    return <LockedNotice key={lockedTrecena} trecena={lockedTrecena} onClose={onCloseNotice} />;
  }
  if (currentTrecena !== undefined && openTrecena === null) {
    return <LockedNotice trecena={currentTrecena} />;
  }
  if (actToAnnounce !== undefined) {
    const act = formatAct(actToAnnounce);
    const trecena = getFirstTrecena(actToAnnounce);
    const acknowledgeAct = (): void => void dispatch(actAnnounced(actToAnnounce));
    const beginAct = (): void => {
      acknowledgeAct();
      onSelectTrecena(trecena);
    };
    return (
      <NoticeCard
        trecena={trecena}
        isLocked={false}
        title={t('act.opened', { act })}
        detail={t(ANNOUNCEMENT_KEYS[actToAnnounce - 2])}
        action={{ label: t('act.begin', { act }), onPress: beginAct }}
        onClose={acknowledgeAct}
        testID="act-announcement"
      />
    );
  }
  return (
    <>
      <View style={styles.chip}>
        <StatusChip onSelectTrecena={onSelectTrecena} />
      </View>
      {nextDayIndex === undefined ? <DailyCard /> : <ContinueCard dayIndex={nextDayIndex} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
