import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, useIsTextLarge } from '../../theme';
import type { BoardHighlights } from '../boardProps';
import { hasGuidance } from '../hasGuidance';
import { useIsShortScreen } from '../useBoardScreen';
import { KeyRow } from './Key';

const KEY_GAP = 3;
/** The part of a `KeyRow` that is outside it or between its scrolling and its fixed keys. */
const ROW_INSET = 18;

interface ScrollingKeyRowProps {
  readonly keys: readonly ReactElement[];
  /** Keys that stay in view, after the scrolling ones. */
  readonly fixedKeys: readonly ReactElement[];
}

/** Returns a key pitch at which `width` ends in the middle of a key, to show that more follow. */
function getKeyPitch(width: number): number {
  return width / (Math.floor(width / MIN_TOUCH_TARGET - 0.5) + 0.5);
}

/** One row that stands in for several rows of keys on a short screen. */
function ScrollingKeyRow({ keys, fixedKeys }: ScrollingKeyRowProps): ReactElement {
  const styles = useStyles();
  const scrollWidth = useWindowDimensions().width - ROW_INSET - fixedKeys.length * MIN_TOUCH_TARGET;
  const keyStyle = { width: getKeyPitch(scrollWidth) - KEY_GAP };
  return (
    <KeyRow>
      <ScrollView
        horizontal
        testID="scrolling-keys"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.divided}
        contentContainerStyle={styles.keys}
      >
        {keys.map((key) => (
          <View key={key.key} style={[styles.scrollingKey, keyStyle]}>
            {key}
          </View>
        ))}
      </ScrollView>
      {fixedKeys.map((key) => (
        <View key={key.key} style={styles.fixedKey}>
          {key}
        </View>
      ))}
    </KeyRow>
  );
}

export function renderScrollingKeys(
  keys: readonly ReactElement[],
  fixedKeys: readonly ReactElement[],
): ReactElement {
  return <ScrollingKeyRow keys={keys} fixedKeys={fixedKeys} />;
}

/**
 * Returns `renderScrollingKeys` while a card competes with the board on a short screen. A lesson
 * keeps every key in view, unless large text makes its card too tall for that.
 */
export function useScrollingKeys(
  highlights: BoardHighlights,
): typeof renderScrollingKeys | undefined {
  const isShortScreen = useIsShortScreen();
  const isTextLarge = useIsTextLarge();
  const isCrowded = highlights.isLesson ? isTextLarge : hasGuidance(highlights);
  return isShortScreen && isCrowded ? renderScrollingKeys : undefined;
}

const useStyles = createThemedStyles((colors) => ({
  divided: { borderRightWidth: 2, borderColor: colors.border },
  keys: { flexGrow: 1, gap: KEY_GAP, paddingRight: KEY_GAP },
  scrollingKey: { flexDirection: 'row', flexGrow: 1 },
  fixedKey: { flexDirection: 'row', width: MIN_TOUCH_TARGET - KEY_GAP },
}));
