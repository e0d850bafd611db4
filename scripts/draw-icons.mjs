// Draws the icons of the phone app (the adaptive one is also its splash) and of the web app.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const INK = '#0f172a';
const ACCENT = '#10a35e';

// A coach from the front, on a grid of 100 centred on the origin.
const COACH = `
  <rect x="-24" y="22" width="11" height="14" rx="4" fill="#cbd5e1"/>
  <rect x="13" y="22" width="11" height="14" rx="4" fill="#cbd5e1"/>
  <path d="M-35-17v10M35-17v10" stroke="#cbd5e1" stroke-width="5" stroke-linecap="round"/>
  <rect x="-29" y="-35" width="58" height="63" rx="11" fill="#fff"/>
  <rect x="-11" y="-30" width="22" height="4" rx="2" fill="${INK}"/>
  <rect x="-22" y="-21" width="44" height="23" rx="5" fill="${INK}"/>
  <path d="M-29 8h58v13h-58z" fill="${ACCENT}"/>
  <circle cx="-17" cy="14.5" r="3.6" fill="#fff"/>
  <circle cx="17" cy="14.5" r="3.6" fill="#fff"/>`;

// Android paints every opaque pixel of a notification's icon in one colour, so its windows and lamps are holes.
const SILHOUETTE = `
  <mask id="coach">${COACH.replaceAll(INK, '#000').replaceAll('#cbd5e1', '#fff').replace(ACCENT, '#fff')}
    <circle cx="-17" cy="14.5" r="4.5"/><circle cx="17" cy="14.5" r="4.5"/>
  </mask>
  <rect x="-50" y="-50" width="100" height="100" fill="#fff" mask="url(#coach)"/>`;

const PICTURES = [
  { name: 'assets/icon', size: 1024, scale: 0.86, ground: INK, corner: 0 },
  // Android crops this one to the middle two thirds.
  { name: 'assets/adaptive-icon', size: 1024, scale: 0.58, ground: 'none', corner: 0 },
  { name: 'assets/notification-icon', size: 96, scale: 1.2, ground: 'none', corner: 0, shape: SILHOUETTE },
  { name: 'web/public/favicon', size: 96, scale: 1.05, ground: INK, corner: 22 },
  { name: 'web/public/icon-192', size: 192, scale: 0.86, ground: INK, corner: 0 },
  { name: 'web/public/icon-512', size: 512, scale: 0.86, ground: INK, corner: 0 },
  { name: 'web/public/icon-maskable', size: 512, scale: 0.72, ground: INK, corner: 0 },
];

for (const { name, size, scale, ground, corner, shape = COACH } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="scale(${scale})">${shape}</g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../apps/mobile/${name}.png`, import.meta.url)));
}
