import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, Button, Icon } from '../components';
import { fontFamilies, fontSizes, spacing, useTheme } from '../theme';
import { describeFailure } from './accountFailure';
import { FieldError } from './FieldError';
import { useFieldStyles } from './useFieldStyles';
import type { SignInForm } from './useSignInForm';

export function EmailStep({ form }: { form: SignInForm }): ReactElement {
  const { t } = useTranslation('account');
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const failure = form.error?.request === 'sendCode' ? form.error.failure : null;
  const isSending = form.pendingRequest === 'sendCode';
  const buttonLabel = t(isSending ? 'signIn.sending' : 'signIn.sendCode');

  return (
    <View>
      <AppText variant="captionBold" color="textMuted" style={styles.label} aria-hidden>
        {t('signIn.emailLabel')}
      </AppText>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          failure?.code === 'invalidEmail' && fieldStyles.errorBox,
        ]}
      >
        <Icon icon="mail-outline" size={22} color={colors.textMuted} />
        <TextInput
          value={form.emailText}
          onChangeText={form.changeEmailText}
          onSubmitEditing={form.sendCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          accessibilityLabel={t('signIn.emailLabel')}
          placeholder={t('signIn.emailPlaceholder')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.5}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          style={[styles.input, { color: colors.text }]}
          testID="email-input"
        />
      </View>
      {failure && <FieldError message={describeFailure(failure, t)} />}
      <Button
        label={buttonLabel}
        accessibilityLabel={buttonLabel}
        isLoading={isSending}
        onPress={form.sendCode}
        style={styles.button}
        testID="send-code"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: fontFamilies.sans,
    fontSize: fontSizes.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  button: { marginTop: spacing.md },
});
