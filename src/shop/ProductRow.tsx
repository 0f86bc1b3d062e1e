import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Art } from '../art/art';
import { ArtIcon } from '../art/ArtIcon';
import { AppText, Card, RichText } from '../components';
import { spacing, useIsNarrow, useIsTextLarge, useIsWide } from '../theme';

interface ProductRowProps {
  art: Art;
  /** `**bold**` spans take the Ink colour. */
  title: string;
  description: string;
  /** Shown below the description. */
  details?: ReactNode;
  /** The control at the end of the row, or with large text below the description. */
  children: ReactNode;
}

/** A row of a list, or on a tablet an upright card. */
export function ProductRow({
  art,
  title,
  description,
  details,
  children,
}: ProductRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  const isWide = useIsWide();
  const align = isWide ? 'center' : undefined;
  const texts = (
    <>
      <RichText variant={isWide ? 'heading' : 'bodyBold'} boldColor="ink" align={align}>
        {title}
      </RichText>
      <AppText
        variant={isWide ? 'body' : 'caption'}
        color="textMuted"
        align={align}
        accessibilityLiveRegion="polite"
      >
        {description}
      </AppText>
      {details}
    </>
  );

  if (isWide) {
    return (
      <Card style={styles.card} testID="product-card">
        <View style={styles.cardArt}>
          <ArtIcon art={art} size={136} />
        </View>
        <View style={styles.cardTexts}>{texts}</View>
        {children}
      </Card>
    );
  }
  return (
    <View style={styles.row}>
      <ArtIcon art={art} size={isNarrow ? 40 : 48} />
      <View style={styles.texts}>
        {texts}
        {isTextLarge && <View style={styles.stackedControl}>{children}</View>}
      </View>
      {!isTextLarge && children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  card: { flex: 1, gap: spacing.sm },
  cardArt: { alignItems: 'center' },
  cardTexts: { flexGrow: 1, gap: 2 },
  texts: { flex: 1 },
  stackedControl: { marginTop: spacing.sm },
});
