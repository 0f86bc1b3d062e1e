import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopBar } from '../../components';
import { createThemedStyles, durations } from '../../theme';
import { getTrecenaName } from '../dayNames';

/** Takes over from the picture once it has scrolled away, so that tiles pass under a solid bar. */
export function CollapsedHeader({ trecena }: { trecena: number }): ReactElement {
  const { t } = useTranslation('wheel');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn.duration(durations.crossFade)}
      exiting={FadeOut.duration(durations.crossFade)}
      style={[styles.bar, { paddingTop: insets.top }]}
      testID="collapsed-header"
    >
      <TopBar title={t('trecena.title', { sign: getTrecenaName(trecena) })} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
