// Lets Node load the app's modules as they are written, without a bundler.
require('@babel/register')(require('./modules-only'));
