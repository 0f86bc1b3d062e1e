import type { ReactElement } from 'react';

import { icons } from '../art/icons';
import { typeIcons } from '../art/typeIcons';
import { Plate, type PlateProps } from './Plate';

export interface TypePlateProps extends Omit<PlateProps, 'art'> {
  /** A puzzle type id, or `keystone`. */
  typeId: string;
}

export function TypePlate({ typeId, ...plateProps }: TypePlateProps): ReactElement {
  return <Plate art={typeId === 'keystone' ? icons.keystone : typeIcons[typeId]} {...plateProps} />;
}
