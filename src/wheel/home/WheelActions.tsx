import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { icons } from '../../art/icons';
import { AppText, Icon, type IconSource, PressableBase } from '../../components';
import { selectIsDailyAvailable } from '../../daily/selectors';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useIsCompact,
  useTheme,
} from '../../theme';

interface ActionProps {
  icon: IconSource;
  label: string;
  accessibilityLabel?: string;
  badge?: string;
  onPress: () => void;
  testID: string;
}

function Action({
  icon,
  label,
  accessibilityLabel = label,
  badge,
  onPress,
  testID,
}: ActionProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const size = isCompact ? MIN_TOUCH_TARGET : 56;
  return (
    <View style={styles.action}>
      <View>
        <PressableBase
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          radius={size / 2}
          depth={isCompact ? 4 : 6}
          borderColor={colors.border}
          faceStyle={{ width: size, height: size }}
          testID={testID}
        >
          <Icon icon={icon} size={isCompact ? 23 : 29} color={colors.text} />
        </PressableBase>
        {badge !== undefined && (
          <View style={styles.badgeAnchor} aria-hidden>
            <View style={styles.badge} testID="daily-badge">
              <AppText variant="smallBold" color="onPrimary" allowFontScaling={false}>
                {badge}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <Pressable onPress={onPress} accessible={false} focusable={false} aria-hidden>
        <AppText
          variant={isCompact ? 'small' : 'caption'}
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </AppText>
      </Pressable>
    </View>
  );
}

export function WheelActions(): ReactElement {
  const { t } = useTranslation('wheel');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isDailyAvailable = useAppSelector(selectIsDailyAvailable);
  return (
    <View style={styles.row}>
      <Action
        icon={icons.dailySun}
        label={t('actions.daily')}
        accessibilityLabel={isDailyAvailable ? t('actions.dailyAvailable') : undefined}
        badge={isDailyAvailable ? t('actions.new') : undefined}
        onPress={() => navigation.navigate('Daily')}
        testID="open-daily"
      />
      <Action
        icon={icons.fieldNotes}
        label={t('actions.fieldNotes')}
        onPress={() => navigation.navigate('FieldNotes')}
        testID="open-field-notes"
      />
      <Action
        icon="bag-outline"
        label={t('actions.shop')}
        onPress={() => navigation.navigate('Shop')}
        testID="open-shop"
      />
      <Action
        icon="options-outline"
        label={t('actions.settings')}
        onPress={() => navigation.navigate('Settings')}
        testID="open-settings"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  action: { flex: 1, alignItems: 'center', gap: 2 },
  badgeAnchor: {
    position: 'absolute',
    top: -5,
    left: '62%',
    width: 70,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  badge: {
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
