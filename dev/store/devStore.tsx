import type { ComponentType } from 'react';

import type { Ads } from '../../src/services/ads';
import type { Billing } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import { createSimulatedAds } from './simulatedAds';
import { createSimulatedBilling } from './simulatedBilling';
import { SimulatorControls } from './SimulatorControls';
import { SimulatorOverlay } from './SimulatorOverlay';
import { createSimulatorState } from './simulatorState';

export interface DevStore {
  billing: Billing;
  ads: Ads;
  /** The store sheet and the ad view. Render it once, beside the app. */
  Overlay: ComponentType;
  /** Switches for the development panel. */
  Controls: ComponentType;
}

/** A simulated app store and ad network whose requests can succeed, fail or hang. */
export function createDevStore(clock: Clock): DevStore {
  const state = createSimulatorState();
  return {
    billing: createSimulatedBilling(state, clock),
    ads: createSimulatedAds(state),
    Overlay: () => <SimulatorOverlay state={state} />,
    Controls: () => <SimulatorControls state={state} clock={clock} />,
  };
}
