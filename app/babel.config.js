module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    './babel-plugin-lucide.js',
    // zod ships `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
