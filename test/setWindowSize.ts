import { Dimensions } from 'react-native';

/** Sets the window for the tests of the enclosing `describe` or file. */
export function setWindowSize(width: number, height: number, fontScale = 1): void {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, width, height, fontScale } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));
}
