export interface AdRequest {
  /** False unless the player has allowed tracking. The ad must then not be personalised. */
  isTrackingAllowed: boolean;
  /** Aborted when the ad has not started in time. The adapter must then not present it. */
  signal: AbortSignal;
  /** The adapter calls this when the ad is on screen, which cancels the load timeout. */
  onStarted(): void;
}

/** The ad network. docs/store-and-ads.md specifies what an adapter must guarantee. */
export interface Ads {
  showRewarded(request: AdRequest): Promise<'earned' | 'failed'>;
  showInterstitial(request: AdRequest): Promise<'shown' | 'failed'>;
}
