import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Prose } from '../components';
import { createThemedStyles, radii, spacing } from '../theme';

/** Keeps a citation's web address on one line of a small phone. */
const MAX_SOURCE_FONT_SCALE = 1.3;

interface ProvenanceProps {
  invented: string;
  /** Citations, which no locale translates. */
  sources: readonly string[];
}

/** Ends a note with what the game made up and where the facts come from. */
export function Provenance({ invented, sources }: ProvenanceProps): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const styles = useStyles();
  return (
    <View style={styles.provenance}>
      <View style={styles.invented}>
        <AppText variant="overline" accessibilityRole="header">
          {t('invented')}
        </AppText>
        <Prose>{invented}</Prose>
      </View>
      {sources.length > 0 && (
        <View style={styles.sources}>
          <AppText variant="overline" color="textMuted" accessibilityRole="header">
            {t('sources')}
          </AppText>
          {sources.map((source) => (
            <AppText
              key={source}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_SOURCE_FONT_SCALE}
            >
              {source}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  provenance: { gap: spacing.md },
  invented: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  sources: { gap: spacing.xs },
}));
