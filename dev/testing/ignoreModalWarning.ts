// react-native-modal uses the deprecated InteractionManager, and no release of it avoids that.
const originalWarn = console.warn;

console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) {
    originalWarn(...values);
  }
};
