import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../components';
import { useServices } from '../services/useServices';
import { createThemedStyles, spacing, useTheme } from '../theme';
import { describeFailure } from './accountFailure';
import { FieldError } from './FieldError';
import type { SignInForm } from './useSignInForm';

export function PlatformSignInSection({ form }: { form: SignInForm }): ReactElement {
  const { t } = useTranslation('account');
  const { platformSignIn } = useServices();
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  return (
    <View>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="caption" color="textMuted">
          {t('signIn.or')}
        </AppText>
        <View style={styles.line} />
      </View>
      {form.error?.request === 'platform' && (
        <View style={styles.error}>
          <FieldError message={describeFailure(form.error.failure, t)} />
        </View>
      )}
      {form.pendingRequest === 'platform' ? (
        <View style={styles.progress}>
          <ActivityIndicator color={colors.primary} />
          <AppText color="textMuted">{t('signIn.submitting')}</AppText>
        </View>
      ) : (
        <platformSignIn.Button scheme={scheme} onPress={form.submitPlatformSignIn} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: 12 },
  error: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  progress: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
