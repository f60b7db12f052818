import { isIP } from 'node:net';
import { Refusal } from '#core/refusal.js';

/** Nothing here asks for HTTPS, since a phone on the home network has none. */
function headersFor(publicOrigin = '') {
  const policy = [
    "default-src 'self'",
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    // hls.js plays from a blob and runs a worker from one, and so do saved briefings and files.
    ...['connect', 'media', 'img'].map((kind) => `${kind}-src 'self' blob: data: ${publicOrigin}`),
    "worker-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return {
    'content-security-policy': policy.map((directive) => directive.trim()).join('; '),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  };
}

/** A stranger's page can reach a private server only under a name that the stranger controls. */
function checkHost({ hostname, ips }, publicHost) {
  const name = hostname.toLowerCase().replace(/^\[|\]$|\.$/g, '');
  // A load balancer's health check may name no host at all.
  if (['', publicHost].includes(name) || /(^|\.)localhost$/.test(name) || isIP(name)) return;
  // The operator's proxy may call the server by a name of its own.
  if (publicHost && ips?.length > 1) return;
  const reason = `This server does not answer to "${name.slice(0, 100)}". To use that name, set PUBLIC_URL.`;
  throw new Refusal('unknown_host', reason, { status: 403 });
}

export function secureReplies(app, { publicUrl }) {
  const { origin, hostname } = publicUrl ? new URL(publicUrl) : {};
  const headers = headersFor(origin);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(headers);
    checkHost(request, hostname);
  });
}
