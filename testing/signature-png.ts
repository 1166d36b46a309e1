import { crc32, deflateSync } from 'node:zlib';

function chunk(type: string, data: Buffer): Buffer {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length, 0);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

/** A real greyscale PNG of a wavy line on white. Made by hand, since sharp's addon does not load under jest. */
export function signaturePng({ width = 300, height = 120, blank = false, waves = 4 } = {}): Buffer {
  const rowBytes = width + 1;
  const rows = Buffer.alloc(rowBytes * height, 255);
  for (let y = 0; y < height; y += 1) rows[y * rowBytes] = 0;
  for (let x = 0; x < width && !blank; x += 1) {
    const y = Math.round(height / 2 + (height / 4) * Math.sin((2 * Math.PI * waves * x) / width));
    for (const offset of [-2, -1, 0, 1, 2]) rows[(y + offset) * rowBytes + 1 + x] = 0;
  }
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 0, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const magic = Buffer.from('89504e470d0a1a0a', 'hex');
  return Buffer.concat([
    magic,
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
