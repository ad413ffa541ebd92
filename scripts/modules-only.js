/** Babel options that turn ES modules into CommonJS, and change nothing else. */
module.exports = {
  babelrc: false,
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};
