import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Art } from '../art/art';
import { ArtIcon } from '../art/ArtIcon';
import { AppText, RichText } from '../components';
import { spacing, useIsNarrow, useIsTextLarge, useTheme } from '../theme';

interface ProductRowProps {
  /** Paths without a fill of their own are drawn in the Ink colour. */
  art: Art;
  /** `**bold**` spans take the Ink colour. */
  title: string;
  description: string;
  /** Shown below the description. */
  details?: ReactNode;
  /** The control at the end of the row, or with large text below the description. */
  children: ReactNode;
}

export function ProductRow({
  art,
  title,
  description,
  details,
  children,
}: ProductRowProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      <ArtIcon art={art} size={isNarrow ? 40 : 48} color={colors.ink} />
      <View style={styles.texts}>
        <RichText variant="bodyBold" boldColor="ink">
          {title}
        </RichText>
        <AppText variant="caption" color="textMuted" accessibilityLiveRegion="polite">
          {description}
        </AppText>
        {details}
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
  texts: { flex: 1 },
  stackedControl: { marginTop: spacing.sm },
});
