// How requests reach the service: TLS, proxies, and the end of connections.
import { readFileSync } from 'node:fs';
import type { IncomingMessage, Server } from 'node:http';
import { BlockList, isIPv6 } from 'node:net';
import { createSecureContext, TLSSocket } from 'node:tls';

import type { Config } from '../config';
import { OperatorError } from '../errors';

const DRAIN_MS = 5000;
const SWEEP_MS = 50;

export function readCertificate(config: Config): object | undefined {
  if (!config.TLS_CERT_FILE || !config.TLS_KEY_FILE) {
    return undefined;
  }
  try {
    const cert = readFileSync(config.TLS_CERT_FILE);
    const key = readFileSync(config.TLS_KEY_FILE);
    createSecureContext({ cert, key });
    return { https: { cert, key } };
  } catch (error) {
    throw new OperatorError(
      `cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}`
    );
  }
}

const familyOf = (address: string): 'ipv4' | 'ipv6' =>
  isIPv6(address) ? 'ipv6' : 'ipv4';

/** Behind a proxy, tells the requests that it did not receive over HTTPS. */
export function plainTextDetector({
  TRUSTED_PROXY,
}: Config): (request: IncomingMessage) => boolean {
  if (!TRUSTED_PROXY.length) {
    return () => false;
  }
  const proxies = new BlockList();
  for (const range of TRUSTED_PROXY) {
    const [address = '', bits = isIPv6(address) ? 128 : 32] = range.split('/');
    proxies.addSubnet(address, Number(bits), familyOf(address));
  }
  return ({ socket, headers }) => {
    const peer = socket.remoteAddress ?? '';
    const forwarded = headers['x-forwarded-proto'];
    return forwarded && proxies.check(peer, familyOf(peer))
      ? !/(^|,)\s*https$/i.test(String(forwarded))
      : !(socket instanceof TLSSocket);
  };
}

/** Requests under way may finish; no kept-alive connection delays the stop. */
export function drainConnections(server: Server): void {
  if (server.listening) {
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const limit = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(limit);
    });
  }
}
