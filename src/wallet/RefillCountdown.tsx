import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { icons } from '../art/icons';
import { AppText, Icon, RichText } from '../components';
import { formatCountdown } from '../i18n/format';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useNow } from '../state/useNow';
import { createThemedStyles, radii, spacing, useIsTextLarge, useTheme } from '../theme';
import { getRefillTime } from './inkwell';
import { selectInkBalance, type InkAction } from './prices';
import { refreshWallet } from './refreshWallet';
import { selectRefillPlan } from './selectors';

const DROP_SIZE = 26;

function InkDrop({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <Icon icon={icons.inkDrop} size={DROP_SIZE} color={colors.border} />
      <View style={[styles.dropLevel, { height: DROP_SIZE * Math.min(1, Math.max(0, fraction)) }]}>
        <View style={styles.filledDrop}>
          <Icon icon={icons.inkDrop} size={DROP_SIZE} color={colors.ink} />
        </View>
      </View>
    </View>
  );
}

interface RefillCountdownProps {
  action: InkAction;
  requiredInk: number;
}

/** Counts down to the next Ink and to `requiredInk`, with one drop per Ink required. */
export function RefillCountdown({
  action,
  requiredInk,
}: RefillCountdownProps): ReactElement | null {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isTextLarge = useIsTextLarge();
  const now = useNow();
  const wallet = useAppSelector((state) => state.wallet);
  const plan = useAppSelector(selectRefillPlan);
  const balance = useAppSelector(selectInkBalance);
  const nextInkAt = getRefillTime(wallet, plan, 1);
  const enoughInkAt = getRefillTime(wallet, plan, requiredInk - balance);
  const isRefillDue = nextInkAt === null || nextInkAt <= now;

  // The app's clock ticks only every 15 s, and the Ink must arrive when the countdown reaches 0.
  useEffect(() => {
    if (isRefillDue) dispatch(refreshWallet());
  }, [dispatch, isRefillDue]);

  if (nextInkAt === null || enoughInkAt === null) return null;
  const fractionalBalance = balance + 1 - (nextInkAt - now) / plan.intervalMs;
  return (
    <View style={styles.panel}>
      {!isTextLarge && (
        <View style={styles.drops}>
          {Array.from({ length: requiredInk }, (_, index) => (
            <InkDrop key={index} fraction={fractionalBalance - index} />
          ))}
        </View>
      )}
      <View style={styles.texts}>
        <RichText boldColor="ink">
          {t('lowInk.nextInk', { time: formatCountdown(nextInkAt - now) })}
        </RichText>
        <AppText variant="caption" color="textMuted">
          {t(action === 'wrongSeal' ? 'lowInk.enoughToSeal' : 'lowInk.enoughForHint', {
            time: formatCountdown(enoughInkAt - now),
          })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
  drops: { flexDirection: 'row' },
  dropLevel: { position: 'absolute', bottom: 0, width: DROP_SIZE, overflow: 'hidden' },
  filledDrop: { position: 'absolute', bottom: 0 },
  texts: { flex: 1 },
}));
