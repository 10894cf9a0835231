// PM2 in place of Compose's two servers: ports 3001 and 3002, as nginx.conf expects.
const { join } = require('node:path');

module.exports = {
  apps: [3001, 3002].map((port) => ({
    name: `caravan-load-${port}`,
    script: join(__dirname, '../apps/server/release/bin/caravan-load.js'),
    args: 'serve',
    node_args: [`--env-file=${join(__dirname, '.env')}`],
    // Without this, glibc keeps the memory that photos were unpacked in.
    env: { PORT: port, MALLOC_MMAP_THRESHOLD_: 131072 },
    // Time to finish the requests under way.
    kill_timeout: 30_000,
  })),
};
