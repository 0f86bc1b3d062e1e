import { expeditionPass } from './shop/expeditionPass';
import { inkChest } from './shop/inkChest';
import { inkPot } from './shop/inkPot';
import { lantern } from './shop/lantern';
import { removeAds } from './shop/removeAds';
import { rewardedAd } from './shop/rewardedAd';

/** Full-colour product illustrations. */
export const shopArt = { expeditionPass, inkChest, inkPot, lantern, removeAds, rewardedAd };

export type ShopArtName = keyof typeof shopArt;
