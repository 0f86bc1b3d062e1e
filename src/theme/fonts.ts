import serifBold from '../../assets/fonts/AlegreyaLining-Bold.ttf';
import serifItalic from '../../assets/fonts/AlegreyaLining-Italic.ttf';
import serif from '../../assets/fonts/AlegreyaLining-Regular.ttf';
import sansBold from '../../assets/fonts/AlegreyaSansLining-Bold.ttf';
import sansBoldItalic from '../../assets/fonts/AlegreyaSansLining-BoldItalic.ttf';
import sans from '../../assets/fonts/AlegreyaSansLining-Medium.ttf';
import sansItalic from '../../assets/fonts/AlegreyaSansLining-MediumItalic.ttf';
import { fontFamilies } from './tokens';

/** The argument for `useFonts`. Each key is the PostScript name of its file. */
export const fontAssets = {
  [fontFamilies.sans]: sans,
  [fontFamilies.sansBold]: sansBold,
  [fontFamilies.sansItalic]: sansItalic,
  [fontFamilies.sansBoldItalic]: sansBoldItalic,
  [fontFamilies.serif]: serif,
  [fontFamilies.serifBold]: serifBold,
  [fontFamilies.serifItalic]: serifItalic,
};
