import { readFileSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';

import app from '../../app.config.js';

const { backgroundColor: navy, foregroundImage } = app.android.adaptiveIcon;

async function writeIcon(image, side, purpose) {
  const src = `/icon-${purpose}-${side}.png`;
  await sharp(image).resize(side).flatten({ background: navy }).png({ palette: true }).toFile(`dist${src}`);
  return { src, sizes: `${side}x${side}`, type: 'image/png', purpose };
}

/** Makes the app installable. These files are not kept in public/, which Expo also copies into the phone apps. */
export async function writeManifest() {
  const icons = [
    await writeIcon(app.icon, 192, 'any'),
    await writeIcon(app.icon, 512, 'any'),
    await writeIcon(foregroundImage, 512, 'maskable'),
  ];
  const accept = ['application/pdf', '.pdf', 'image/*', 'message/rfc822', '.eml', 'text/plain', '.txt'];
  const manifest = {
    id: '/',
    name: app.name,
    start_url: '/',
    display: 'standalone',
    theme_color: navy,
    background_color: navy,
    icons,
    // Only one window can hold the storage.
    launch_handler: { client_mode: 'navigate-existing' },
    share_target: {
      action: '/share',
      method: 'POST',
      enctype: 'multipart/form-data',
      params: { title: 'title', text: 'text', url: 'url', files: [{ name: 'files', accept }] },
    },
  };
  writeFileSync('dist/manifest.webmanifest', JSON.stringify(manifest));

  const links = `<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="${icons[0].src}">`;
  writeFileSync(
    'dist/index.html',
    readFileSync('dist/index.html', 'utf8').replace('</head>', `${links}</head>`),
  );
}
