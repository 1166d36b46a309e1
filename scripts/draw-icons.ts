// Draws the app's icons and splash from the logo. Run `npx tsx scripts/draw-icons.ts` after changing it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { dayPaints } from '../mobile/src/theme/paints.ts';
import { vanMark } from '../mobile/src/theme/van-mark.ts';

const { fill, onFill } = dayPaints;

const tile = (radius: number): string => `<rect width="64" height="64" rx="${radius}" fill="${fill}"/>`;

const van = (scale: number): string => `
  <g transform="translate(32 32) scale(${scale}) translate(-32 -33)">
    <path d="${vanMark.van}${vanMark.wheels}" fill="${onFill}"/>
    <path d="${vanMark.windscreen}" fill="${fill}"/>
    <path d="${vanMark.tick}" fill="none" stroke="${fill}" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const pictures = [
  { name: 'icon', side: 1024, drawing: tile(0) + van(1) },
  // Android crops this one to a shape of its own choosing.
  { name: 'adaptive-icon', side: 1024, drawing: van(0.7) },
  { name: 'splash', side: 512, drawing: tile(18) + van(1) },
  { name: 'favicon', side: 96, drawing: tile(14) + van(1.15) },
];

for (const { name, side, drawing } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 64 64">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)));
}
