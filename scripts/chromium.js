const fs = require('fs');
const path = require('path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser for tests and benchmarks: $CHROMIUM, one on PATH, or Playwright's. */
const findChromium = () =>
  process.env.CHROMIUM ??
  [
    ...process.env.PATH.split(path.delimiter).flatMap((folder) =>
      NAMES.map((name) => path.join(folder, name)),
    ),
    require('playwright-core').chromium.executablePath(),
  ].find((file) => fs.existsSync(file));

const launchChromium = (args = []) =>
  require('playwright-core').chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', ...args],
  });

module.exports = {findChromium, launchChromium};
