const WORKLETS = 'react-native-worklets/plugin';

const CONFIGS = {
  web: {
    // next/babel would rewrite object spread, which is on every touch's path.
    presets: [['@babel/preset-react', {runtime: 'automatic'}]],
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
