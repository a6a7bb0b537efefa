import sharp from 'sharp';

const backgroundColor = '#101012';

/** Writes a square PNG of `size` px, with the mark scaled to `scale` of its width. */
async function renderIcon(file: string, size: number, scale: number, background = 'transparent') {
  const mark = await sharp('assets/mark.svg', { density: 800 })
    .resize(Math.round(size * scale))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(file);
}

await renderIcon('assets/icon.png', 1024, 0.6, backgroundColor);
// Android's masks and its splash screen keep only a circle in the middle.
await renderIcon('assets/mark-padded.png', 1024, 0.44);
await renderIcon('assets/notification.png', 96, 0.84);
await renderIcon('assets/favicon.png', 96, 0.76, backgroundColor);
await renderIcon('public/icon-512.png', 512, 0.56, backgroundColor);
