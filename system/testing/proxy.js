import { spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { resolvingOnly } from './browser.js';
import { freePort, scratchFolder } from './server.js';

const page = readFileSync(join(import.meta.dirname, '../../docs/home-screen.md'), 'utf8');
const firstBlock = (language) => page.split(`\`\`\`${language}\n`)[1].split('```')[0];

/** The settings that docs/home-screen.md starts the server with. */
export const RECIPE_ENV = Object.fromEntries(
  [...firstBlock('sh').matchAll(/(\w+)=(\S+)/g)].map(([, name, value]) => [name, value]),
);

/** Keeps Caddy on loopback, with a certificate of its own making that the machine does not trust. */
const localOptions = (port) => `{
  local_certs
  skip_install_trust
  ocsp_stapling off
  admin off
  auto_https disable_redirects
  default_bind 127.0.0.1
  https_port ${port}
}
`;

function keyHash(certificateFile) {
  const { publicKey } = new X509Certificate(readFileSync(certificateFile));
  const key = publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(key).digest('base64');
}

/** Resolves, once it has a certificate, to the function that ends it. */
function runCaddy(folder) {
  const env = { PATH: process.env.PATH, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder };
  const caddy = spawn('caddy', ['run'], { cwd: folder, env });
  const kill = () => caddy.kill('SIGKILL');
  process.once('exit', kill);
  let log = '';
  return new Promise((resolve, reject) => {
    caddy.stderr.on('data', (text) => /certificate obtained/.test((log += text)) && resolve(kill));
    caddy.on('error', reject).on('exit', () => reject(new Error(log)));
  });
}

/** Runs the page's Caddyfile in front of `server`. A browser reaches it with `browserArgs`. */
export async function startProxy(server) {
  const [folder, port] = [scratchFolder(), await freePort()];
  const site = firstBlock('caddyfile').replace(':3000', `:${new URL(server.url).port}`);
  writeFileSync(join(folder, 'Caddyfile'), localOptions(port) + site);
  const kill = await runCaddy(folder);

  const { host } = new URL(RECIPE_ENV.PUBLIC_URL);
  const key = keyHash(join(folder, 'caddy/certificates/local', host, `${host}.crt`));
  const trusted = `--ignore-certificate-errors-spki-list=${key}`;
  return { kill, browserArgs: [...resolvingOnly(host, port), trusted] };
}
