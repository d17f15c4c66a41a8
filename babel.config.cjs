module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Paper's plugin excludes its unused components from the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
