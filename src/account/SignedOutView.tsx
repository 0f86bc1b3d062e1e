import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Backdrop, Screen, TextButton } from '../components';
import { useAppSelector } from '../state/hooks';
import { spacing, useIsCompact, useIsTextLarge } from '../theme';
import { selectSignOutReason } from './accountSlice';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { GlowingWheel } from './GlowingWheel';
import { Notice } from './Notice';
import { PlatformSignInSection } from './PlatformSignInSection';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSignInForm } from './useSignInForm';

const MIN_WHEEL_SIZE = 164;
const MAX_WHEEL_SIZE = 420;
/** The height that the form and the bars need. The wheel takes the rest. */
const FORM_HEIGHT = 680;
const COMPACT_WHEEL_SIZE = 112;
/** From the top inset to the skyline's foot, without the wheel: the top bar and the gaps. */
const HORIZON_OFFSET = 96;
const COMPACT_HORIZON_OFFSET = 80;

interface SignedOutViewProps {
  header: ReactElement;
  onDeleteData: () => void;
}

export function SignedOutView({ header, onDeleteData }: SignedOutViewProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useSignInForm();
  const signOutReason = useAppSelector(selectSignOutReason);
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const freeHeight = useWindowDimensions().height - FORM_HEIGHT;
  const wheelSize = isCompact
    ? COMPACT_WHEEL_SIZE
    : Math.min(MAX_WHEEL_SIZE, Math.max(MIN_WHEEL_SIZE, freeHeight));
  const horizonY = insets.top + wheelSize + (isCompact ? COMPACT_HORIZON_OFFSET : HORIZON_OFFSET);
  // The introduction gives way, so that the field, its error and its button fit above the keyboard.
  const hasIntroduction = !useIsKeyboardVisible();
  const isTextLarge = useIsTextLarge();
  const hasWheel = hasIntroduction && !(isCompact && isTextLarge);
  const isEnteringEmail = form.codeRecipient === null;

  return (
    <Screen
      header={header}
      backdrop={hasWheel && <Backdrop horizonY={horizonY} />}
      testID="account-screen"
    >
      {hasIntroduction && (
        <View style={[styles.introduction, isCompact && styles.compactIntroduction]}>
          {hasWheel && <GlowingWheel size={wheelSize} hasCloudBadge />}
          <AppText
            variant={isCompact ? 'heading' : 'title'}
            align="center"
            accessibilityRole="header"
            style={isCompact ? styles.compactHeading : styles.heading}
          >
            {t('signIn.heading')}
          </AppText>
          {signOutReason === null && (isEnteringEmail || !isCompact) && (
            <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" align="center">
              {t('signIn.body')}
            </AppText>
          )}
          {signOutReason !== null && isEnteringEmail && (
            <View style={styles.notice}>
              <Notice tone="info" message={t(`signOutReason.${signOutReason}`)} />
            </View>
          )}
        </View>
      )}
      {isEnteringEmail ? <EmailStep form={form} /> : <CodeStep form={form} />}
      <PlatformSignInSection form={form} />
      <View style={styles.spacer} />
      <TextButton
        color="error"
        label={t('deletion.open')}
        accessibilityLabel={t('deletion.open')}
        onPress={onDeleteData}
        testID="delete-data"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.lg },
  compactIntroduction: { marginBottom: 12 },
  heading: { marginTop: spacing.lg },
  compactHeading: { marginTop: spacing.sm },
  notice: { marginTop: spacing.xs },
  spacer: { flexGrow: 1, minHeight: spacing.sm },
});
