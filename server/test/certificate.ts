// A self-signed certificate for 127.0.0.1, made with Node alone.
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

function der(tag, ...parts) {
  const body = Buffer.concat(
    parts.map((part) =>
      typeof part === 'string' ? Buffer.from(part, 'hex') : part
    )
  );
  const { length } = body;
  const size =
    length < 128
      ? [length]
      : length < 256
        ? [0x81, length]
        : [0x82, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.of(tag, ...size), body]);
}

const sequence = (...parts) => der(0x30, ...parts);
const time = (text) => der(0x17, Buffer.from(text));

const VERSION_3 = 'a003020102';
const SERIAL_1 = '020101';
const ECDSA_SHA256 = '300a06082a8648ce3d040302';
const COMMON_NAME = '0603550403';
const ALT_NAME = '0603551d11';
const LOOPBACK = '87047f000001';

export function selfSignedCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const name = sequence(
    der(0x31, sequence(COMMON_NAME, der(0x0c, Buffer.from('test'))))
  );
  const claims = sequence(
    VERSION_3,
    SERIAL_1,
    ECDSA_SHA256,
    name,
    sequence(time('200101000000Z'), time('491231000000Z')),
    name,
    publicKey.export({ type: 'spki', format: 'der' }),
    der(0xa3, sequence(sequence(ALT_NAME, der(0x04, sequence(LOOPBACK)))))
  );
  const signature = der(0x03, '00', sign('sha256', claims, privateKey));
  return {
    cert: String(
      new X509Certificate(sequence(claims, ECDSA_SHA256, signature))
    ),
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}
