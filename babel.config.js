const WORKLETS = 'react-native-worklets/plugin';

const CONFIGS = {
  web: {
    presets: [['next/babel', {'preset-env': {targets: {safari: '16.4'}}}]],
    plugins: [[WORKLETS, {omitNativeOnlyData: true}]],
  },
  native: {
    presets: ['module:@react-native/babel-preset'],
    // zod re-exports namespaces, which Metro's preset leaves untransformed.
    plugins: ['@babel/plugin-transform-export-namespace-from', WORKLETS],
  },
};

module.exports = (api) =>
  CONFIGS[
    api.caller((caller) => (/^next-/.test(caller?.name) ? 'web' : 'native'))
  ];
