import type { ReactElement } from 'react';

import { BackupChooserHost } from '../backup/BackupChooserHost';
import type { RootNavigation, RouteName } from '../navigation/routes';
import { useCurrentRouteName } from '../navigation/useCurrentRouteName';

/** These screens present sheets and ads, and iOS cannot present a second modal beside one. */
const PLAY_ROUTE_NAMES: readonly (RouteName | undefined)[] = ['Puzzle', 'Solve'];

/** Shows a pending backup chooser, but only once the player has left the board and its solve. */
export function DeferredBackupChooser({
  navigation,
}: {
  navigation: RootNavigation;
}): ReactElement | null {
  const isPlaying = PLAY_ROUTE_NAMES.includes(useCurrentRouteName(navigation));
  return isPlaying ? null : <BackupChooserHost />;
}
