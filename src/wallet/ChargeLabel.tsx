import { useEffect, useState, type ReactElement } from 'react';

import { AppText, EnterView } from '../components';
import { createThemedStyles, radii, spacing } from '../theme';

const DISPLAY_DURATION_MS = 1800;

/** Shows "−3" briefly beside the Ink meter. Mount it with a new key for each charge. */
export function ChargeLabel({ ink }: { ink: number }): ReactElement | null {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <EnterView style={styles.label} aria-hidden testID="ink-charge">
      <AppText variant="button" color="error" maxFontSizeMultiplier={1}>
        {`−${ink}`}
      </AppText>
    </EnterView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: -38,
    width: 34,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
