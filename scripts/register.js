// Lets Node load the app's ES modules as they are written, without a bundler.
require('@babel/register')({
  babelrc: false,
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
