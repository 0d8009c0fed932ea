module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  testTimeout: 120_000,
  moduleNameMapper: {
    '\\.tflite$': '<rootDir>/app.json',
    '^lucide-react-native/(icons/.+)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/$1.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|@sayem314|@reduxjs|immer|react-redux))',
  ],
};
