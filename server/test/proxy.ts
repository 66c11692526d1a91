// Stands between the app and the server, as a bad network does.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * A `fault` names requests by patterns for "METHOD /path": `lose` never reaches
 * the server, `loseAnswerTo` does, and `holdAnswerTo` is answered only once the
 * fault changes. `hang` answers nothing.
 */
export async function startProxy() {
  let fault = {};
  let held = [];
  const proxy = {
    target: undefined,
    setFault(next) {
      fault = next;
      held.forEach((release) => release());
      held = [];
    },
  };
  const server = createServer((incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const faults = /^\/(test|app)\//.test(path) ? {} : fault;
    const meets = (name) =>
      faults[name] &&
      new RegExp(`^(${faults[name]})$`).test(`${method} ${path}`);
    const drop = () => incoming.socket.destroy();
    if (meets('lose')) {
      drop();
    } else if (!faults.hang) {
      const { port, now } = proxy.target;
      const onward = request({
        host: '127.0.0.1',
        port,
        method,
        path,
        headers,
        agent: false,
      });
      incoming.pipe(onward.on('error', drop)).on('response', (answer) => {
        const pass = () => {
          const date = new Date(now()).toUTCString();
          answer.pipe(
            outgoing.writeHead(answer.statusCode, { ...answer.headers, date })
          );
        };
        if (meets('loseAnswerTo')) {
          drop();
        } else if (meets('holdAnswerTo') && fault === faults) {
          held.push(pass);
        } else {
          pass();
        }
      });
    }
  });
  server.keepAliveTimeout = 0;
  server.on('upgrade', ({ url, headers }, socket) => {
    const onward = connect(proxy.target.port, '127.0.0.1').setNoDelay();
    const lines = Object.entries(headers).map((header) => header.join(': '));
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    pipeline(socket, onward, socket, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
  });
}
