const {execFileSync} = require('child_process');

if (process.argv[2] === 'build') {
  execFileSync('npx', ['next', 'build', '--webpack'], {
    stdio: 'inherit',
    env: {...process.env, NEXT_TELEMETRY_DISABLED: '1'},
  });
}
