import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

interface SimulatorButtonProps {
  label: string;
  isFilled?: boolean;
  onPress(): void;
}

/** Deliberately unlike the app's buttons, so that the simulator is not mistaken for the app. */
export function SimulatorButton({ label, isFilled, onPress }: SimulatorButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, isFilled && styles.filled, pressed && styles.pressed]}
    >
      <Text style={[styles.label, isFilled && styles.filledLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#E8EAF0',
  },
  filled: { backgroundColor: '#1F5FD6' },
  pressed: { opacity: 0.7 },
  label: { fontSize: 15, fontWeight: '600', color: '#174AA8' },
  filledLabel: { color: '#FFFFFF' },
});
