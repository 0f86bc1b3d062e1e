import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, TextButton } from '../components';
import { spacing, useTheme } from '../theme';
import { describeFailure } from './accountFailure';
import { CodeField } from './CodeField';
import { FieldError } from './FieldError';
import { useFieldStyles } from './useFieldStyles';
import type { SignInForm } from './useSignInForm';

export function CodeStep({ form }: { form: SignInForm }): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const failure = form.error?.request === 'platform' ? undefined : form.error?.failure;
  const isBusy = form.pendingRequest !== null;
  const isVerifying = form.pendingRequest === 'verifyCode';
  const submitLabel = t(isVerifying ? 'signIn.submitting' : 'signIn.submit');
  const resendLabel = t(form.pendingRequest === 'sendCode' ? 'signIn.sending' : 'signIn.resend');

  return (
    <View>
      <View style={fieldStyles.box}>
        <Icon icon="mail-outline" size={22} color={colors.textMuted} />
        <AppText
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          ellipsizeMode="middle"
          style={styles.fill}
        >
          {form.codeRecipient}
        </AppText>
        <TextButton
          label={t('signIn.change')}
          accessibilityLabel={t('signIn.changeLabel')}
          isDisabled={isBusy}
          onPress={form.returnToEmail}
        />
      </View>
      <View style={styles.instruction}>
        <AppText variant="caption" color="textMuted" style={styles.fill}>
          {t(form.isCodeResent ? 'signIn.codeResent' : 'signIn.codeInstruction')}
        </AppText>
        <TextButton
          size="small"
          label={resendLabel}
          accessibilityLabel={resendLabel}
          isDisabled={isBusy}
          onPress={form.sendCode}
          testID="resend-code"
        />
      </View>
      <CodeField
        code={form.code}
        hasError={failure?.code === 'wrongCode' || failure?.code === 'codeExpired'}
        accessibilityLabel={t('signIn.codeLabel')}
        onChangeCode={form.changeCode}
        onSubmit={form.submitCode}
      />
      {failure && <FieldError message={describeFailure(failure, t)} />}
      <Button
        label={submitLabel}
        accessibilityLabel={submitLabel}
        isLoading={isVerifying}
        onPress={form.submitCode}
        style={styles.button}
        testID="submit-code"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  button: { marginTop: spacing.md },
});
