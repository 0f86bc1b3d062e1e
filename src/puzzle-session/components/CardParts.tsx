import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText, EnterView, IconButton, RichText, textStyles } from '../../components';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useIsCompact,
  useTheme,
  type ColorName,
} from '../../theme';

// The parts of the cards that sit between the board and its controls.

export const CARD_MAX_FONT_SCALE = 1.3;
const BODY_MAX_FONT_SCALE = 1.5;
const BODY_MAX_HEIGHT = 150;
const COMPACT_BODY_MAX_HEIGHT = 112;

/** Returns the largest height within `limit` that cuts a line in half, which shows that it scrolls. */
function getScrollingHeight(limit: number, lineHeight: number): number {
  return (Math.round(limit / lineHeight) - 0.5) * lineHeight;
}

interface CardFrameProps {
  color: ColorName;
  children: ReactNode;
  testID: string;
}

export function CardFrame({ color, children, testID }: CardFrameProps): ReactElement {
  const styles = useStyles();
  const frameStyle = {
    borderColor: useTheme().colors[color],
    paddingLeft: useIsCompact() ? 10 : spacing.md,
  };
  return (
    <EnterView style={[styles.frame, frameStyle]} testID={testID}>
      {children}
    </EnterView>
  );
}

export function CardRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

export function CardTitle({
  children,
  color,
}: {
  children: string;
  color?: ColorName;
}): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="heading"
      color={color}
      accessibilityRole="header"
      maxFontSizeMultiplier={1.15}
      style={[styles.title, useIsCompact() && styles.compactTitle]}
    >
      {children}
    </AppText>
  );
}

interface CardBodyProps {
  text: string;
  boldColor: ColorName;
  /** Beside the text, and smaller on a compact screen. */
  diagram?: ReactNode;
}

/** The text scrolls beyond a fixed height, so a long explanation never squeezes the board. */
export function CardBody({ text, boldColor, diagram }: CardBodyProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const variant = isCompact ? 'caption' : 'body';
  const fontScale = Math.min(useWindowDimensions().fontScale, BODY_MAX_FONT_SCALE);
  const maxHeight = getScrollingHeight(
    isCompact ? COMPACT_BODY_MAX_HEIGHT : BODY_MAX_HEIGHT,
    textStyles[variant].lineHeight * fontScale,
  );
  return (
    <ScrollView
      key={text}
      alwaysBounceVertical={false}
      persistentScrollbar
      style={[styles.body, { maxHeight }]}
      contentContainerStyle={styles.bodyContent}
    >
      <RichText
        variant={variant}
        boldColor={boldColor}
        maxFontSizeMultiplier={BODY_MAX_FONT_SCALE}
        style={styles.fill}
      >
        {text}
      </RichText>
      {diagram ? (
        <View style={[styles.diagram, isCompact && styles.compactDiagram]}>{diagram}</View>
      ) : null}
    </ScrollView>
  );
}

interface CardCloseButtonProps {
  accessibilityLabel: string;
  onPress(): void;
  testID: string;
}

export function CardCloseButton(props: CardCloseButtonProps): ReactElement {
  return <IconButton {...props} icon="close" variant="plain" color="textMuted" />;
}

interface CardPillProps extends CardCloseButtonProps {
  label?: string;
  /** Fills the pill. Without it the pill is neutral. */
  color?: ColorName;
  children?: ReactNode;
}

/** A 32 pt pill inside a 44 pt target. */
export function CardPill({ label, color, children, ...pressProps }: CardPillProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fill = color && { backgroundColor: colors[color], borderColor: colors[color] };
  return (
    <Pressable
      {...pressProps}
      accessibilityRole="button"
      style={({ pressed }) => [styles.pillTarget, pressed && styles.pressed]}
    >
      <View style={[styles.pill, fill]}>
        {label !== undefined && (
          <AppText
            variant="captionBold"
            color={color ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
            style={styles.pillLabel}
          >
            {label}
          </AppText>
        )}
        {children}
      </View>
    </Pressable>
  );
}

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
  color: ColorName;
  accessibilityLabel: string;
}

export function PageDots({
  pageIndex,
  pageCount,
  color,
  accessibilityLabel,
}: PageDotsProps): ReactElement {
  const styles = useStyles();
  const reachedStyle = { backgroundColor: useTheme().colors[color] };
  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.dots}>
      {Array.from({ length: pageCount }, (_value, index) => (
        <View key={index} style={[styles.dot, index <= pageIndex && reachedStyle]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.lg, borderWidth: 1.5, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  fill: { flex: 1 },
  title: { flexShrink: 1, lineHeight: 23 },
  compactTitle: { fontSize: 16, lineHeight: 19 },
  body: { flexGrow: 0 },
  bodyContent: { flexDirection: 'row', gap: spacing.sm, paddingRight: 10 },
  diagram: { alignSelf: 'flex-start' },
  // The margins give back the room that the scale frees in a diagram of 120 by 72 points.
  compactDiagram: { transform: [{ scale: 0.7 }], marginHorizontal: -18, marginVertical: -10 },
  pillTarget: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: 12,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  pillLabel: { flexShrink: 1 },
  dots: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.border },
}));
