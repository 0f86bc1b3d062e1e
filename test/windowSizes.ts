import { Dimensions, type ScaledSize } from 'react-native';

export const SMALL_PHONE = { width: 320, height: 568, fontScale: 1 };
export const PHONE = { width: 390, height: 844, fontScale: 1 };
export const TABLET = { width: 820, height: 1180, fontScale: 1 };

/** Sets the window's size for the tests of the enclosing `describe`, and restores it afterwards. */
export function setWindowSizeForSuite(size: Partial<ScaledSize>): void {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, ...size } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));
}
