import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../components';
import { boardColors, createThemedStyles, radii, spacing } from '../theme';
import { applyCodeInput, CODE_LENGTH } from './signInInput';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  accessibilityLabel: string;
  onChangeCode: (code: string) => void;
  onSubmit: () => void;
}

const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** Six cells under one invisible text input, so that paste and autofill work as usual. */
export function CodeField({
  code,
  hasError,
  accessibilityLabel,
  onChangeCode,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View style={styles.cells} aria-hidden>
        {CELL_INDEXES.map((index) => {
          const isFilled = index < code.length;
          const hasCaret = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[
                styles.cell,
                isFilled && styles.filledCell,
                hasError && styles.errorCell,
                hasCaret && styles.activeCell,
              ]}
            >
              {isFilled && (
                <AppText variant="title" style={styles.digit}>
                  {code[index]}
                </AppText>
              )}
              {hasCaret && <View style={styles.caret} />}
            </View>
          );
        })}
      </View>
      <TextInput
        value={code}
        onChangeText={(text) => onChangeCode(applyCodeInput(code, text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        accessibilityLabel={accessibilityLabel}
        autoComplete="one-time-code"
        inputMode="numeric"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
        testID="code-input"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: spacing.sm, paddingBottom: 3 },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  filledCell: {
    borderColor: boardColors.line,
    backgroundColor: boardColors.board,
    boxShadow: `0 3px 0 ${boardColors.edge}`,
  },
  errorCell: { borderWidth: 2, borderColor: colors.error },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  digit: { color: boardColors.given },
  caret: { width: 2, height: 26, borderRadius: 1, backgroundColor: colors.primary },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
