import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Timeline } from './useTimeline';

/** Covers its parent until `timeline` has finished; a tap skips to the end. */
export function SkipTarget({ timeline }: { timeline: Timeline }): ReactElement | null {
  const { t } = useTranslation('wheel');
  if (timeline.isFinished) return null;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={t('skipAnimation')}
      onPress={timeline.skip}
      style={StyleSheet.absoluteFill}
      testID="skip-animation"
    />
  );
}
