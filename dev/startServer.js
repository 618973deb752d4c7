// Starts the Metro server that serves phones and the browser preview.
const { spawn } = require('node:child_process');
const { parseArgs } = require('node:util');

const { host, port } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8081' },
  },
}).values;

console.log(`Snellscope preview: http://${host}:${port}/preview`);

const cliPath = require.resolve('react-native/cli.js');
const metro = spawn(
  process.execPath,
  [cliPath, 'start', '--no-interactive', '--host', host, '--port', port],
  { stdio: ['ignore', 'inherit', 'inherit'] },
);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => metro.kill(signal));
}
metro.on('exit', exitCode => process.exit(exitCode ?? 0));
