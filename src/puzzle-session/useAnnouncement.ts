import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { stripMarkup } from '../components';

/** Has the screen reader speak `text` on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(stripMarkup(text));
  }, [text]);
}
