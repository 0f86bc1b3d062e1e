import { memo, type ReactElement } from 'react';

import { getGildedParts } from './gilding';
import { GoldLayer } from './graphic/GoldLayer';
import { StoneLayer } from './graphic/StoneLayer';
import { createWholeViewport, type Viewport } from './graphic/viewport';
import { ViewportSvg } from './graphic/ViewportSvg';
import { TRECENAS } from './wheelLayout';

export type WheelGraphicProps = {
  solvedDayIndexes: readonly number[];
  /** The trecena drawn in jade, or null for none. Defaults to the first unfinished one. */
  openTrecena?: number | null;
  testID?: string;
} & ({ size: number } | { viewport: Viewport });

/** A still picture of the wheel: whole, at `size` points, or the part that `viewport` selects. */
export const WheelGraphic = memo(function WheelGraphic(props: WheelGraphicProps): ReactElement {
  const gilded = getGildedParts(props.solvedDayIndexes);
  const firstUnfinishedTrecena = TRECENAS.find((trecena) => !gilded.trecenas.includes(trecena));
  const { openTrecena = firstUnfinishedTrecena ?? null, testID } = props;
  return (
    <ViewportSvg
      viewport={'viewport' in props ? props.viewport : createWholeViewport(props.size)}
      testID={testID}
    >
      <StoneLayer gilded={gilded} openTrecena={openTrecena} />
      <GoldLayer gilded={gilded} daysTestID="wheel-gold-days" />
    </ViewportSvg>
  );
});
