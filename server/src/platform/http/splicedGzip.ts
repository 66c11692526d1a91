// A gzip body spliced from pieces that were compressed beforehand, with short
// texts between them. It is a single gzip member, since browsers and OkHttp
// read no more than one (RFC 1951 and 1952 have the layouts).
import { constants, crc32, deflateRawSync } from 'node:zlib';

export interface Precompressed {
  /** Deflate blocks that end on a byte, and refer to nothing before them. */
  blocks: Buffer;
  length: number;
  crc: number;
  /** What appending `length` bytes multiplies an earlier CRC by. */
  crcFactor: number;
}

const HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const EMPTY_LAST_BLOCK = Buffer.from([3, 0]);
const STORED_HEADER_BYTES = 5;
const CRC_POLYNOMIAL = 0xedb88320;
/** The polynomial 1, in CRC-32's reversed bit order. */
const CRC_ONE = 0x80000000;

/** Multiplies two polynomials modulo CRC-32's. */
function multiply(left: number, right: number): number {
  let product = 0;
  let term = right;
  for (let bit = CRC_ONE; bit; bit >>>= 1) {
    product ^= left & bit ? term : 0;
    term = (term >>> 1) ^ (term & 1 ? CRC_POLYNOMIAL : 0);
  }
  return product;
}

export function precompress(text: Buffer): Precompressed {
  const zeros = Buffer.alloc(text.length);
  const blocks = deflateRawSync(text, { finishFlush: constants.Z_SYNC_FLUSH });
  return {
    // Copied, or it would keep zlib's whole output buffer alive.
    blocks: Buffer.from(blocks),
    length: text.length,
    crc: crc32(text),
    crcFactor: crc32(zeros, CRC_ONE) ^ crc32(zeros),
  };
}

function storedBlock(text: string): Buffer {
  const length = Buffer.byteLength(text);
  const block = Buffer.allocUnsafe(STORED_HEADER_BYTES + length);
  block.writeUInt8(0, 0);
  block.writeUInt16LE(length, 1);
  block.writeUInt16LE(length ^ 0xffff, 3);
  block.write(text, STORED_HEADER_BYTES);
  return block;
}

/** A text goes in as it is, and must be under 64 KB. */
export function spliceGzip(pieces: (Precompressed | string)[]): Buffer {
  let crc = 0;
  let length = 0;
  const blocks = pieces.map((piece) => {
    if (typeof piece === 'string') {
      crc = crc32(piece, crc);
      length += Buffer.byteLength(piece);
      return storedBlock(piece);
    }
    crc = (multiply(piece.crcFactor, crc) ^ piece.crc) >>> 0;
    length += piece.length;
    return piece.blocks;
  });
  const trailer = Buffer.allocUnsafe(8);
  trailer.writeUInt32LE(crc, 0);
  trailer.writeUInt32LE(length, 4);
  return Buffer.concat([HEADER, ...blocks, EMPTY_LAST_BLOCK, trailer]);
}
