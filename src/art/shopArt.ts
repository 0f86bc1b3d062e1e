import { expeditionPass } from './shop/expeditionPass';
import { inkChest } from './shop/inkChest';
import { inkPot } from './shop/inkPot';
import { lantern } from './shop/lantern';
import { removeAds } from './shop/removeAds';

/** Full-colour product illustrations. */
export const shopArt = { expeditionPass, inkChest, inkPot, lantern, removeAds };

export type ShopArtName = keyof typeof shopArt;
