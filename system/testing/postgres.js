import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readdirSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import pg from 'pg';
import { freePort, scratchFolder } from './server.js';

const DEBIAN = '/usr/lib/postgresql';

function program(name) {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
  return versions.map((version) => join(DEBIAN, version, 'bin', name)).find(existsSync) ?? name;
}

/** A new PostgreSQL on loopback. It will not run as root, so root runs it as `postgres`. */
export async function startPostgres() {
  const folder = scratchFolder();
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const asOwner = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  function run(name, ...args) {
    const [command, ...rest] = [...asOwner, program(name), '-D', data, ...args];
    execFileSync(command, rest, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  }
  const control = (...args) => run('pg_ctl', '-w', '-l', join(folder, 'log'), ...args);

  const port = await freePort();
  run('initdb', '-U', 'podcast', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  control('-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, 'start');
  return {
    url: `postgres://podcast@127.0.0.1:${port}/postgres`,
    restart: () => control('-m', 'fast', 'restart'),
    stop: () => control('-m', 'immediate', 'stop'),
  };
}

/**
 * A way to `url` that can fail over. `silence()` leaves every connection open and mute, and after
 * `restore()` only new ones get through.
 */
export async function startRelay(url) {
  const target = new URL(url);
  const sockets = new Set();
  let isSilent = false;
  const server = createServer((near) => {
    const far = connect(target.port, target.hostname);
    if (!isSilent) near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}).unref());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: Object.assign(new URL(url), { port: server.address().port }).href,
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    restore: () => void (isSilent = false),
  };
}

export async function query(url, text, values) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}
