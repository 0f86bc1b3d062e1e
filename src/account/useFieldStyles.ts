import { createThemedStyles, radii, spacing } from '../theme';

/** The box around the e-mail address, which both steps of the sign-in form show. */
export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  errorBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
