module.exports = {
  // NativeWind's preset brings the worklets plugin with it.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which React Native's preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
