import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, RichText, type IconSource } from '../../components';
import { spacing, useIsCompact, useTheme } from '../../theme';
import { useAnnouncement } from '../useAnnouncement';
import { CARD_MAX_FONT_SCALE, CardCloseButton, CardFrame, CardRow } from './CardParts';

interface NoticeCardProps {
  icon: IconSource;
  text: string;
  onClose(): void;
}

/** A hint of one line: "Look here" or "Ready to Seal". */
export function NoticeCard({ icon, text, onClose }: NoticeCardProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <CardFrame color="ink" testID="hint-card">
      <CardRow>
        <Icon icon={icon} size={24} color={colors.ink} />
        <RichText
          variant={useIsCompact() ? 'caption' : 'body'}
          boldColor="ink"
          maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </RichText>
        <CardCloseButton
          accessibilityLabel={t('hints.close')}
          onPress={onClose}
          testID="hint-close"
        />
      </CardRow>
    </CardFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.xs } });
