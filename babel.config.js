module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Bundles the SQL migrations as strings.
    ['inline-import', {extensions: ['.sql']}],
    'react-native-worklets/plugin',
  ],
  // Metro handles import() itself; Jest needs it rewritten to require().
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
