module.exports = {
  presets: ["babel-preset-expo"],
  // Metro does no tree shaking. The plugin keeps the unused Paper components out of the bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
