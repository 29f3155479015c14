// Draws the icons and the splash image in assets/images. Run it after changing the drawing.
import sharp from 'sharp';

const NAVY = '#1C2A4E';
const BLUE = '#4DABF7';

const SLIP =
  'M290 200h350a44 44 0 0 1 44 44v560l-55-42-55 42-54-42-55 42-55-42-54 42-55-42-55 42V244a44 44 0 0 1 44-44z';
const LINES = 'M334 320h262M334 420h170M334 520h110';
const SHIELD = 'M668 478l142 52v112c0 92-58 152-142 186-84-34-142-94-142-186V530z';
const TICK = 'M606 650l44 44 84-92';

const stroke = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A slip behind a shield. The lines, the tick and the gap between the two are cut out, so it works in one colour. */
const mark = (shieldColor) => `
  <mask id="slip"><path d="${SLIP}" fill="#fff"/>${stroke(LINES, '#000', 38)}<path d="${SHIELD}"/>${stroke(SHIELD, '#000', 64)}</mask>
  <mask id="shield"><path d="${SHIELD}" fill="#fff"/>${stroke(SHIELD, '#fff', 12)}${stroke(TICK, '#000', 38)}</mask>
  <rect width="1024" height="1024" fill="#fff" mask="url(#slip)"/>
  <rect width="1024" height="1024" fill="${shieldColor}" mask="url(#shield)"/>`;

const IMAGES = [
  { name: 'icon', side: 1024, scale: 1, cornerRadius: 0 },
  { name: 'favicon', side: 96, scale: 1.15, cornerRadius: 220 },
  { name: 'splash', side: 1024, scale: 1 },
  // Launchers crop an adaptive icon to as little as its middle 61%.
  { name: 'android-foreground', side: 1024, scale: 0.7 },
  { name: 'android-monochrome', side: 1024, scale: 0.7, shieldColor: '#fff' },
  { name: 'notification', side: 96, scale: 1.45, shieldColor: '#fff' },
];

for (const { name, side, scale, cornerRadius, shieldColor = BLUE } of IMAGES) {
  const ground =
    cornerRadius === undefined
      ? ''
      : `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${NAVY}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${ground}
    <g transform="translate(512 512) scale(${scale}) translate(-524 -514)">${mark(shieldColor)}</g></svg>`;
  await sharp(Buffer.from(svg)).resize(side).png({ palette: true }).toFile(`assets/images/${name}.png`);
}
