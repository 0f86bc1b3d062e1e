import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GILDING_DURATION_MS } from '../../boards/boardProps';
import { EnterView } from '../../components';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import type { PlayableLayer } from '../playableLayer';
import { useAnnouncement } from '../useAnnouncement';
import { PUZZLE_MARGIN } from './BoardStage';
import { SolvedBanner, useSolvedCaption } from './SolvedBanner';

/** Added to the gilding when there is a caption or a layer title to read. */
export const READING_DURATION_MS = 1200;

interface GildingOverlayProps {
  layer: PlayableLayer;
  /** From 1, for a keystone layer that another follows. */
  layerNumber: number | undefined;
  onEnd(): void;
}

/** Covers the screen while the board turns gold. A tap skips the wait. */
export function GildingOverlay({ layer, layerNumber, onEnd }: GildingOverlayProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const insets = useSafeAreaInsets();
  const caption = useSolvedCaption(layer);
  const title = layerNumber
    ? t('keystone.layerSealed', { layer: layerNumber })
    : t('solved.sealed');
  const needsReadingTime = caption !== undefined || layerNumber !== undefined;
  useAnnouncement(caption ? `${title}. ${caption}` : title);

  useEffect(() => {
    const timeout = setTimeout(
      onEnd,
      GILDING_DURATION_MS + (needsReadingTime ? READING_DURATION_MS : 0),
    );
    return () => clearTimeout(timeout);
  }, [needsReadingTime, onEnd]);

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={t('solved.continue')}
      onPress={onEnd}
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingBottom: insets.bottom }]}
      testID="gilding-overlay"
    >
      <EnterView style={styles.banner}>
        <SolvedBanner title={title} lines={[caption]} />
      </EnterView>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: PUZZLE_MARGIN },
  banner: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginBottom: spacing.lg },
});
