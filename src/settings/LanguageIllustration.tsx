import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { ArtShape } from '../art/ArtShape';
import { syllableSigns } from '../art/syllableSigns';
import { Landscape, LANDSCAPE_WIDTH } from '../field-notes/illustrations/Landscape';
import { Slab } from '../field-notes/illustrations/Slab';
import { LOCALES } from '../i18n/locales';
import { useLocale } from '../i18n/useLocale';
import { boardColors, fontFamilies } from '../theme';

const HEIGHT = 220;
const SLAB_WIDTH = 54;
const SLAB_SPACING = 66;
const SLAB_TOP = 74;
const SELECTED_SLAB_TOP = 30;

/** A stela per language. The current language's is taller, and carved in jade. */
export function LanguageIllustration(): ReactElement {
  const currentLocale = useLocale();
  return (
    <Landscape height={HEIGHT}>
      {LOCALES.map((locale, index) => {
        const isSelected = locale === currentLocale;
        const x = LANDSCAPE_WIDTH / 2 + (index - (LOCALES.length - 1) / 2) * SLAB_SPACING;
        const top = isSelected ? SELECTED_SLAB_TOP : SLAB_TOP;
        const color = isSelected ? boardColors.entry : boardColors.given;
        return (
          <Fragment key={locale}>
            <Slab centerX={x} top={top} width={SLAB_WIDTH} height={HEIGHT} />
            <Text
              x={x}
              y={top + 40}
              textAnchor="middle"
              fontFamily={fontFamilies.serifBold}
              fontSize={20}
              fill={color}
            >
              {locale.toUpperCase()}
            </Text>
            {syllableSigns.slice(3 * index, 3 * index + (isSelected ? 3 : 2)).map((art, row) => (
              <ArtShape key={row} art={art} x={x} y={top + 63 + row * 34} size={32} color={color} />
            ))}
          </Fragment>
        );
      })}
    </Landscape>
  );
}
