module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin; the worklets plugin must come last.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro loads a screen's `import()` itself, and Jest cannot.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
