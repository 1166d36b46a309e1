import { MAX_SIGNATURE_SIDE_PX, strokePath, thinned, type Strokes } from '@fleet/domain/proof';
import sharp from 'sharp';
import { invalidField, Refusal } from '../common/refusal.ts';

const INK_CONTRAST = 48;
const MIN_INK_PIXELS = 20;
/** Lines that cross take time by the square of their number, on threads that sign-ins and positions need too. */
const MOST_POINTS_DRAWN = 1000;

sharp.cache(false);
// An upload reaches no decoder but PNG's. SVG is only ever our own drawing of the strokes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadPng', 'VipsForeignLoadSvg'] });

const PNG_MAGIC = Buffer.from('89504e470d0a1a0a', 'hex');
const unreadable = (): never => {
  throw invalidField('signature', { key: 'field.png' });
};

/** Ink is what stands out from the ground, whatever colour that is. The size is read before anything is unpacked. */
async function hasInk(png: Buffer): Promise<boolean> {
  if (!png.subarray(0, PNG_MAGIC.length).equals(PNG_MAGIC)) unreadable();
  const image = sharp(png, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (Math.max(width, height) > MAX_SIGNATURE_SIDE_PX)
    throw invalidField('signature', { key: 'field.png_too_big', values: { max: MAX_SIGNATURE_SIDE_PX } });
  const greys = await image.flatten({ background: 'white' }).greyscale().raw().toBuffer().catch(unreadable);
  const ground = greys[0] ?? 0;
  let inked = 0;
  return greys.some((grey) => Math.abs(grey - ground) > INK_CONTRAST && ++inked >= MIN_INK_PIXELS);
}

function draw({ width, height, lines }: Strokes): Promise<Buffer> {
  const scale = Math.min(2, 1200 / Math.max(width, height));
  const size = `width="${Math.ceil(width * scale)}" height="${Math.ceil(height * scale)}" viewBox="0 0 ${width} ${height}"`;
  const pen = `fill="none" stroke="#111827" stroke-width="${Math.max(3, 2 / scale)}" stroke-linecap="round" stroke-linejoin="round"`;
  const path = thinned(lines, MOST_POINTS_DRAWN).map(strokePath).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><path ${pen} d="${path}"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
}

export const blankSignature = (): Refusal =>
  new Refusal('blank_signature', { fields: { signature: { key: 'refusal.blank_signature' } } });

/** The PNG as it was sent or, where the capture failed, as the strokes draw it. */
export async function signatureImage(png: Buffer | undefined, strokes: Strokes | undefined): Promise<Buffer> {
  if (png?.length) {
    // With strokes at hand, a damaged file is no reason to lose the signature.
    const inked = strokes ? await hasInk(png).catch(() => false) : await hasInk(png);
    if (inked) return png;
  }
  const drawn = strokes && (await draw(strokes));
  if (drawn && (await hasInk(drawn))) return drawn;
  throw blankSignature();
}
