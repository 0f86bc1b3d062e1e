import { setUpTests } from 'react-native-reanimated';

setUpTests();

// react-native-modal 13 triggers this warning, with a long stack, whenever a sheet first opens.
const IGNORED_WARNING_PREFIX = 'InteractionManager has been deprecated';
const logWarning = console.warn;
console.warn = (...parts: unknown[]) => {
  if (!String(parts[0]).startsWith(IGNORED_WARNING_PREFIX)) {
    logWarning(...parts);
  }
};
