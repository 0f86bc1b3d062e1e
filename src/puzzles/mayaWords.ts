import type { GlossedWord } from './wordGivens';

/**
 * Attested Maya spellings of two or three syllables, with English glosses. The sources are those
 * of the glyph types' field notes, chiefly Kettunen and Helmke, Introduction to Maya Hieroglyphs
 * (2011). Only generators import this list: a board's givens hold their own words.
 */
export const MAYA_WORDS: readonly GlossedWord[] = [
  ['a-ku', 'turtle'],
  ['b’a-ki', 'bone; captive'],
  ['b’a-la-ma', 'jaguar'],
  ['b’a-tz’u', 'howler monkey'],
  ['b’u-la', 'bean'],
  ['cha-ki', 'rain god'],
  ['cha-na', 'sky; snake'],
  ['cha-pa-ta', 'centipede'],
  ['che-b’u', 'brush'],
  ['chi-ku', 'coati'],
  ['ch’a-ho-ma', 'man (title)'],
  ['ch’o-ko', 'youth'],
  ['hu-na', 'book'],
  ['i-u-ti', 'then it happens'],
  ['ka-ka-wa', 'cacao'],
  ['ke-ji', 'deer'],
  ['ko-ha-wa', 'helmet'],
  ['ku-tzu', 'turkey'],
  ['k’u-hu', 'god'],
  ['k’u-k’u', 'quetzal'],
  ['la-ka', 'plate'],
  ['ma-xi', 'spider monkey'],
  ['mo-o', 'macaw'],
  ['mu-chi', 'toad'],
  ['ne-na', 'mirror'],
  ['o-la', 'heart'],
  ['pa-ka-la', 'shield'],
  ['su-tz’i', 'bat'],
  ['te-me', 'throne'],
  ['tza-ka', 'conjure'],
  ['tzi-hi-li', 'fresh'],
  ['tzu-lu', 'dog'],
  ['tzu-tza-ja', 'is finished'],
  ['tz’i-b’i', 'writing'],
  ['u-ti-ya', 'it had happened'],
  ['wi-tzi', 'mountain'],
  ['xo-ki', 'shark'],
  ['yi-tz’i-na', 'younger brother'],
  ['yo-po', 'leaf'],
  ['yu-k’i-b’i', 'his/her cup'],
];
