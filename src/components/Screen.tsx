import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAvoidingView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  spacing,
  useScreenMargin,
  useTheme,
} from '../theme';

const SCROLL_EVENT_INTERVAL_MS = 50;

export interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content, usually a `TopBar`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, from edge to edge, usually a `Backdrop`. */
  backdrop?: ReactNode;
  /** Drawn over everything, from edge to edge. */
  overlay?: ReactNode;
  /** When false, the content fills the remaining height. Defaults to true. */
  isScrollable?: boolean;
  /** Horizontal margin of the content and the footer. Defaults to `useScreenMargin()`. */
  margin?: number;
  maxWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  /** Receives the vertical scroll offset in points. */
  onScroll?: (offsetY: number) => void;
  testID?: string;
}

/** The root of every screen. It owns safe areas, scrolling, the keyboard and the tablet width. */
export function Screen({
  children,
  header,
  footer,
  backdrop,
  overlay,
  isScrollable = true,
  margin,
  maxWidth = MAX_CONTENT_WIDTH,
  contentStyle,
  scrollRef,
  onScroll,
  testID,
}: ScreenProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const defaultMargin = useScreenMargin();
  const column = [styles.column, { maxWidth, paddingHorizontal: margin ?? defaultMargin }];
  const bottomInset = Math.max(insets.bottom, spacing.sm);
  const contentBottom = footer ? 0 : bottomInset;
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > spacing.sm);
    onScroll?.(nativeEvent.contentOffset.y);
  }

  return (
    <View style={styles.screen} testID={testID}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header}
        {header && isScrolled ? <View style={styles.headerRule} /> : null}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            onScroll={handleScroll}
            testID={testID && `${testID}-scroll`}
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.scrollContent,
              { paddingBottom: contentBottom + spacing.md },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, { paddingBottom: contentBottom }, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? (
          <View style={[column, styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  fill: { flex: 1 },
  headerRule: { height: 1, marginBottom: -1, zIndex: 1, backgroundColor: colors.border },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingTop: spacing.sm },
  footer: { paddingTop: spacing.sm },
}));
