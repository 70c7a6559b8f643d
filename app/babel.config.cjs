module.exports = {
  presets: ['babel-preset-expo'],
  // Imports each Paper component from its own file, so unused ones stay out of the bundle.
  plugins: ['react-native-paper/babel'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
