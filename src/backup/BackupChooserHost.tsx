import { useState, type ReactElement } from 'react';

import { useAppSelector } from '../state/hooks';
import { BackupChooser } from './BackupChooser';
import type { CloudCopy } from './backupPayload';
import { selectSync } from './syncSlice';

/** Shows the chooser above any screen, and keeps it mounted until it has finished closing. */
export function BackupChooserHost(): ReactElement | null {
  const requestedCopy = useAppSelector((state) => {
    const { conflict, isChooserVisible } = selectSync(state);
    return isChooserVisible ? conflict : null;
  });
  const [shownCopy, setShownCopy] = useState<CloudCopy | null>(null);
  if (shownCopy === null && requestedCopy !== null) setShownCopy(requestedCopy);

  if (shownCopy === null) return null;
  return (
    <BackupChooser
      cloudCopy={shownCopy}
      isVisible={shownCopy === requestedCopy}
      onHidden={() => setShownCopy(null)}
    />
  );
}
