import {crc32, deflateSync} from 'node:zlib';
import sharp from 'sharp';

/** One colour, so that the file is tiny whatever it takes to decode. */
export function flatImage(width: number, height: number, channels: 3 | 4 = 3) {
  const background = {r: 10, g: 100, b: 50, alpha: 0.5};
  return sharp({create: {width, height, channels, background}, limitInputPixels: false});
}

/** A small PNG or JPEG whose header claims another size. */
export function claiming(width: number, height: number, file: Buffer) {
  if (file.includes('IHDR')) {
    file.writeUInt32BE(width, 16);
    file.writeUInt32BE(height, 20);
    file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
    return file;
  }
  let at = 2;
  while (![0xc0, 0xc2].includes(file[at + 1] ?? 0xc0)) at += 2 + file.readUInt16BE(at + 2);
  file.writeUInt16BE(height, at + 5);
  file.writeUInt16BE(width, at + 7);
  return file;
}

/** A tiny PNG with `count` text chunks that each inflate to 7 MB. */
export async function pngWithText(count: number) {
  const png = await flatImage(8, 8).png().toBuffer();
  const body = Buffer.concat([Buffer.from('zTXtnote\0\0'), deflateSync(Buffer.alloc(7e6, 'a'))]);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(body.length - 4);
  chunk.writeUInt32BE(crc32(body), chunk.length - 4);
  return Buffer.concat([png.subarray(0, 33), ...Array(count).fill(chunk), png.subarray(33)]);
}
