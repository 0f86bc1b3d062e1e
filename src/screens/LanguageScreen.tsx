import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Backdrop, Icon, ListGroup, ListRow, Screen, TopBar } from '../components';
import { LOCALE_NAMES, LOCALES, type Locale } from '../i18n/locales';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { LanguageIllustration } from '../settings/LanguageIllustration';
import { settingsChanged } from '../settings/settingsSlice';
import { selectDeviceLocale } from '../state/deviceSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { spacing, useIsTextLarge, useIsWide, useTheme, WIDE_CONTENT_WIDTH } from '../theme';

/** Keeps the skyline below the text, at the default font size. */
const MIN_HORIZON_Y = 800;

interface LocaleRowProps {
  /** Null follows the device's language. */
  locale: Locale | null;
  title: string;
  subtitle?: string;
}

function LocaleRow({ locale, title, subtitle }: LocaleRowProps): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector((state) => state.settings.locale === locale);
  return (
    <ListRow
      title={isSelected ? `**${title}**` : title}
      subtitle={subtitle}
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={() => dispatch(settingsChanged({ locale }))}
      trailing={
        <Icon
          icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? colors.primary : colors.textMuted}
        />
      }
      testID={`language-${locale ?? 'device'}`}
    />
  );
}

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation('settings');
  const deviceLocale = useAppSelector(selectDeviceLocale);
  const currentLocale = useLocale();
  const isWide = useIsWide();
  const { height, fontScale } = useWindowDimensions();
  const minHorizonY = MIN_HORIZON_Y * (useIsTextLarge() ? fontScale : 1);
  return (
    <Screen
      testID="language-screen"
      header={<TopBar title={t('language.title')} onBack={navigation.goBack} />}
      maxWidth={WIDE_CONTENT_WIDTH}
      backdrop={!isWide && <Backdrop horizonY={Math.max(height, minHorizonY)} />}
      contentStyle={styles.content}
    >
      {isWide && <LanguageIllustration />}
      <ListGroup>
        <LocaleRow
          locale={null}
          title={t('language.device')}
          subtitle={LOCALE_NAMES[deviceLocale]}
        />
      </ListGroup>
      <ListGroup>
        {LOCALES.map((locale) => (
          <LocaleRow
            key={locale}
            locale={locale}
            title={LOCALE_NAMES[locale]}
            subtitle={locale === currentLocale ? undefined : t(`language.names.${locale}`)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('language.note')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
