import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { stoneColors } from './paints';

interface ReliefProps {
  path: string;
  fill: string;
  edgeColor: string;
}

/** A raised shape: a shadow below, a lit edge above, then the face. */
export function Relief({ path, fill, edgeColor }: ReliefProps): ReactElement {
  return (
    <>
      <Path d={path} fill={stoneColors.shadow} fillOpacity={0.75} transform="translate(0 1.5)" />
      <Path d={path} fill={edgeColor} transform="translate(0 -0.7)" />
      <Path d={path} fill={fill} />
    </>
  );
}
