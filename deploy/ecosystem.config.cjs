const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const rootDirectory = join(__dirname, '..');
const settings = parseEnv(readFileSync(join(rootDirectory, '.env'), 'utf8'));

// Each process has ports of its own. In PM2's cluster mode, each scrape of the metrics would reach another process.
function createProcessConfig(index) {
  return {
    name: `tipahiya-${index}`,
    cwd: rootDirectory,
    script: 'apps/api/dist/main.js',
    // Without a limit, V8 lets the heap grow to several times the live data on a host with much memory.
    node_args: '--max-old-space-size=1024',
    env: {
      ...settings,
      NODE_ENV: 'production',
      PORT: Number(settings.PORT || 3000) + index,
      METRICS_PORT: settings.METRICS_PORT ? Number(settings.METRICS_PORT) + index : '',
    },
    // Milliseconds between SIGINT and SIGKILL, in which the server completes its open requests.
    kill_timeout: 15_000,
    // The server exits when PostgreSQL is unreachable at start-up, so PM2 must keep trying.
    restart_delay: 2000,
  };
}

module.exports = {
  apps: Array.from({ length: Number(settings.PROCESS_COUNT || 1) }, (_, index) => createProcessConfig(index)),
};
