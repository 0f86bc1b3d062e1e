import { LORD_COUNT } from '../calendar/longCount';
import { getModulo } from '../calendar/modulo';

/** Returns the Lord of the Night, from 1 to 9, who rules `nightCount` nights after `lord`. */
export function addToLord(lord: number, nightCount: number): number {
  return getModulo(lord - 1 + nightCount, LORD_COUNT) + 1;
}
