import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { icons } from '../../art/icons';
import { AppText, Card, Plate, RichText } from '../../components';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { goldRamp, radii, spacing } from '../../theme';
import type { PlayableLayer } from '../playableLayer';

/** Returns the name of the picture that a solved board shows, for the types that draw one. */
export function useSolvedCaption({ typeId, givens }: PlayableLayer): string | undefined {
  const { formatMessage } = usePuzzleText(typeId);
  const message = getPuzzleType(typeId).loadLogic().getSolvedCaption?.(givens);
  return message && formatMessage(message);
}

interface SolvedBannerProps {
  title: string;
  lines: readonly (string | undefined)[];
}

export function SolvedBanner({ title, lines }: SolvedBannerProps): ReactElement {
  return (
    <Card style={styles.card} testID="solved-banner">
      <Plate art={icons.seal} size={44} variant="gold" />
      <View style={styles.texts}>
        <AppText variant="heading" color="goldText" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {lines.map(
          (line) =>
            line !== undefined && (
              <RichText
                key={line}
                variant="caption"
                color="textMuted"
                boldColor="text"
                maxFontSizeMultiplier={1.3}
              >
                {line}
              </RichText>
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.lg,
    borderColor: goldRamp.dark,
  },
  texts: { flex: 1 },
});
