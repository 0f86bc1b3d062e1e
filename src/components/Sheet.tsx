import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  durations,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useIsTextLarge,
  useScreenMargin,
} from '../theme';
import { AppText } from './AppText';
import { usePresentationQueue } from './usePresentationQueue';

const SCRIM_OPACITY = 0.72;
const HANDLE_HEIGHT = 24;
const HANDLE_HIT_SLOP = { bottom: MIN_TOUCH_TARGET - HANDLE_HEIGHT };

export interface SheetProps {
  isVisible: boolean;
  /** Called by the scrim, the handle, Android's back button and the screen reader's escape. */
  onClose: () => void;
  /**
   * Called when the sheet has left the screen. Navigate or show an ad here: on iOS,
   * presenting anything while a modal closes can block all input.
   */
  onHidden?: () => void;
  title?: string;
  children: ReactNode;
  /** Fixed below the scrolling content. With large text it scrolls with the content. */
  footer?: ReactNode;
  /** Drawn above the scrim, in window coordinates. */
  overlay?: ReactNode;
  testID?: string;
}

/**
 * A bottom sheet whose content scrolls when it is taller than the window. While another sheet is
 * showing or closing, it waits.
 */
export function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  children,
  footer,
  overlay,
  testID,
}: SheetProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margin = useScreenMargin();
  const { width, height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const isMotionReduced = useReducedMotion();
  const duration = isMotionReduced ? durations.crossFade : durations.sheet;
  const { isPresented, finishPresentation } = usePresentationQueue(isVisible, onHidden);

  return (
    <Modal
      isVisible={isPresented}
      onBackButtonPress={onClose}
      onModalHide={finishPresentation}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropOpacity={SCRIM_OPACITY}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={<Pressable accessible={false} onPress={onClose} style={styles.scrim} />}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      avoidKeyboard
      style={styles.modal}
    >
      <GestureHandlerRootView style={[styles.gestureRoot, { marginTop: insets.top + spacing.sm }]}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
          testID={testID}
        >
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={t('close')}
            onPress={onClose}
            hitSlop={HANDLE_HIT_SLOP}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Pressable>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
          >
            {title !== undefined && (
              <AppText
                variant="title"
                align="center"
                accessibilityRole="header"
                style={styles.title}
              >
                {title}
              </AppText>
            )}
            {children}
            {footer && isTextLarge ? <View style={styles.footer}>{footer}</View> : null}
          </ScrollView>
          {footer && !isTextLarge ? (
            <View style={[styles.footer, { paddingHorizontal: margin }]}>{footer}</View>
          ) : null}
        </View>
      </GestureHandlerRootView>
      {overlay}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  // On Android, gestures in a modal need a root view of their own.
  gestureRoot: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handleTarget: {
    // Above the content, which its hit slop overlaps.
    zIndex: 1,
    alignSelf: 'center',
    width: 88,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.border },
  scroll: { flexGrow: 0 },
  content: { paddingBottom: spacing.xs },
  title: { marginBottom: spacing.sm },
  footer: { paddingTop: spacing.md, gap: spacing.sm },
}));
