const { spawn } = require('node:child_process');
const { createHash, X509Certificate } = require('node:crypto');
const { once } = require('node:events');
const { mkdtempSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { request } = require('node:https');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { json } = require('node:stream/consumers');
const { expect } = require('@playwright/test');

// The site is the manual's. The options before it keep Caddy on loopback, and its certificates out of the system.
const caddyfileFor = (port, upstream) => `{
  admin off
  default_bind 127.0.0.1
  auto_https disable_redirects
  local_certs
  skip_install_trust
}

localhost:${port} {
  reverse_proxy ${upstream}
}
`;

/** Caddy in front of the server at `url`, with a certificate from its own local authority. */
exports.startCaddy = async (url) => {
  const home = mkdtempSync(join(tmpdir(), 'field-service-caddy-'));
  const port = await (await import('get-port')).default({ host: '127.0.0.1' });
  writeFileSync(join(home, 'Caddyfile'), caddyfileFor(port, new URL(url).host));
  const caddy = spawn('caddy', ['run'], { cwd: home, env: { PATH: process.env.PATH, HOME: home }, stdio: 'ignore' });
  await once(caddy, 'spawn');
  const exited = once(caddy, 'exit');
  const stop = async () => {
    caddy.kill('SIGKILL');
    await exited;
    rmSync(home, { recursive: true });
  };
  const certificate = (name) => readFileSync(join(home, '.local/share/caddy/pki/authorities/local', name));

  /** Calls the API from the loopback address `from`, trusting Caddy's authority alone. */
  const call = async (method, path, { token, body, from, headers } = {}) => {
    const isFile = Buffer.isBuffer(body);
    const sent = request(`https://localhost:${port}/api${path}`, {
      method,
      family: 4,
      ca: certificate('root.crt'),
      localAddress: from,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!isFile && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    }).end(isFile ? body : JSON.stringify(body));
    const [response] = await once(sent, 'response');
    return { status: response.statusCode, body: await json(response) };
  };

  await expect(() => call('GET', '/health'))
    .toPass({ timeout: 60_000 })
    .catch((error) => stop().then(() => Promise.reject(error)));
  const key = new X509Certificate(certificate('intermediate.crt')).publicKey.export({ type: 'spki', format: 'der' });
  return { url: `https://localhost:${port}`, keyDigest: createHash('sha256').update(key).digest('base64'), call, stop };
};
