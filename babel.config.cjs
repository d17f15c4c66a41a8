module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin leaves its unused components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
