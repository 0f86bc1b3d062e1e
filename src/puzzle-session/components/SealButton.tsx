import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { icons } from '../../art/icons';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { AppText, Icon, PressableBase } from '../../components';
import { goldRamp, radii, spacing } from '../../theme';

const MAX_NARROW_LABEL_LENGTH = 6;

interface SealButtonProps {
  label: string;
  accessibilityLabel: string;
  height: number;
  /** Uses smaller type, and drops the icon beside a long label. */
  isNarrow: boolean;
  onPress(): void;
}

export const SealButton = memo(function SealButton({
  label,
  accessibilityLabel,
  height,
  isNarrow,
  onPress,
}: SealButtonProps): ReactElement {
  const gradientId = `${useSvgIdPrefix()}gold`;
  const hasIcon = !isNarrow || label.length <= MAX_NARROW_LABEL_LENGTH;
  return (
    <PressableBase
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      faceColor={goldRamp.main}
      baseColor={goldRamp.base}
      radius={height / 2}
      style={styles.button}
      faceStyle={[styles.face, { height }]}
      testID="seal-button"
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" aria-hidden>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={goldRamp.light} />
              <Stop offset={0.5} stopColor={goldRamp.main} />
              <Stop offset={1} stopColor={goldRamp.dark} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.content}>
        {hasIcon && <Icon icon={icons.seal} size={isNarrow ? 22 : 26} color={goldRamp.onGold} />}
        <AppText
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={hasIcon ? 1.2 : 1}
          style={[styles.label, isNarrow && styles.narrowLabel]}
        >
          {label}
        </AppText>
      </View>
    </PressableBase>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 240 },
  face: { overflow: 'hidden', padding: 3, alignItems: 'stretch' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${goldRamp.base}44`,
  },
  label: { flexShrink: 1, color: goldRamp.onGold },
  narrowLabel: { fontSize: 17 },
});
