import sharp from 'sharp';
import { drawPlayer } from './cover-photo-players';

const palettes = {
  day: {
    sky: ['#5DB4F5', '#F4FBFF'],
    grass: ['#63B94F', '#57AC45'],
    buildings: '#C9DCEB',
    windows: '#EAF4FB',
    trees: '#4C9552',
    lightOpacity: 0,
  },
  night: {
    sky: ['#0B0A24', '#4A2C7C'],
    grass: ['#1F7A3C', '#1A6C35'],
    buildings: '#1B163A',
    windows: '#F0B429',
    trees: '#0D2420',
    lightOpacity: 1,
  },
};

type Palette = (typeof palettes)[keyof typeof palettes];

// The origin is the centre of the picture, and the team fits inside `teamBounds` around it.
const teamBounds = { width: 1280, height: 900 };
const horizonY = 0;
const sceneExtent = 2400;

const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

function drawSkyline({ buildings, windows, trees }: Palette) {
  const drawBuilding = (index: number) => {
    const x = index * 130 - 1300;
    const height = 190 + ((index * 73) % 170);
    const drawWindow = (windowIndex: number) =>
      (windowIndex * 7 + index) % 5 < 2
        ? `<rect x="${x + 18 + (windowIndex % 3) * 32}" y="${22 - height + Math.floor(windowIndex / 3) * 38}" width="14" height="18" fill="${windows}" opacity=".7"/>`
        : '';
    return `<rect x="${x}" y="${-height}" width="118" height="${height}" fill="${buildings}"/>${repeatShape(12, drawWindow)}`;
  };
  const drawTree = (index: number) =>
    `<circle cx="${index * 84 - 1300}" cy="-30" r="${70 + ((index * 37) % 44)}" fill="${trees}"/>`;
  return repeatShape(20, drawBuilding) + repeatShape(32, drawTree);
}

const drawFloodlight = (x: number, { lightOpacity }: Palette) => `
  <g transform="translate(${x} -316)">
    <circle r="420" fill="url(#glow)" opacity="${lightOpacity}"/>
    <rect x="-5" width="10" height="316" fill="#59607A"/>
    <rect x="-56" y="-36" width="112" height="62" rx="8" fill="#59607A"/>
    ${repeatShape(8, (index) => `<circle cx="${(index % 4) * 26 - 39}" cy="${Math.floor(index / 4) * 26 - 18}" r="11" fill="#FFFBEA"/>`)}
    <circle r="130" fill="url(#glow)" opacity="${lightOpacity}"/>
  </g>`;

function drawPitch({ grass }: Palette) {
  const drawStripe = (index: number) =>
    `<rect x="${-sceneExtent}" y="${horizonY + index ** 2 * 9}" width="${sceneExtent * 2}" height="${sceneExtent}" fill="${grass[index % 2]}"/>`;
  return `${repeatShape(14, drawStripe)}
    <rect x="-370" y="-230" width="740" height="264" fill="url(#net)"/>
    <g fill="none" stroke="#FFF">
      <path d="M-370 34V-230H370V34" stroke-width="12"/>
      <path d="M${-sceneExtent} 34H${sceneExtent}M-520 34L-900 330H900L520 34M-300 330Q0 480 300 330" stroke-width="6" opacity=".7"/>
    </g>`;
}

function drawTeam() {
  const getBibColor = (x: number) => (x < 0 ? '#FB923C' : '#60A5FA');
  const backRow = repeatShape(7, (index) => {
    const x = (index - 3) * 128;
    return drawPlayer({ index, x, y: 150, bibColor: getBibColor(x), isCrouching: false });
  });
  const frontRow = repeatShape(4, (index) => {
    const x = (index - 1.5) * 176;
    return drawPlayer({
      index: index + 8,
      x,
      y: 226,
      bibColor: getBibColor(-x),
      isCrouching: true,
    });
  });
  const ball = `<g transform="translate(402 214)">
    <ellipse cy="28" rx="36" ry="8" opacity=".3"/><circle r="30" fill="#FFF"/>
    <path d="M0-11L11-3L7 10H-7L-11-3Z" fill="#171717"/>
    ${repeatShape(5, (index) => `<path d="M0-20L9-28.6Q0-31.5-9-28.6Z" fill="#171717" transform="rotate(${index * 72})"/>`)}
  </g>`;
  return backRow + frontRow + ball;
}

type CoverPhotoOptions = { lighting: keyof typeof palettes; width: number; height: number };

/** Renders an illustrated team picture as a JPEG. The whole team is in frame at any size. */
export function renderCoverPhoto({ lighting, width, height }: CoverPhotoOptions) {
  const palette = palettes[lighting];
  const scale = Math.min(width / teamBounds.width, height / teamBounds.height);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <defs>
      <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="-760" y2="-120">
        <stop stop-color="${palette.sky[0]}"/><stop offset="1" stop-color="${palette.sky[1]}"/>
      </linearGradient>
      <radialGradient id="glow">
        <stop stop-color="#FFF6D6" stop-opacity=".75"/><stop offset=".3" stop-color="#FFE9A8" stop-opacity=".2"/><stop offset="1" stop-color="#FFE9A8" stop-opacity="0"/>
      </radialGradient>
      <pattern id="net" width="18" height="18" patternUnits="userSpaceOnUse">
        <path d="M0 0L18 18M18 0L0 18" stroke="#FFF" stroke-opacity=".35" stroke-width="1.2"/>
      </pattern>
    </defs>
    <g transform="translate(${width / 2} ${height / 2}) scale(${scale})">
      <rect x="${-sceneExtent}" y="${-sceneExtent}" width="${sceneExtent * 2}" height="${sceneExtent}" fill="url(#sky)"/>
      ${drawSkyline(palette)}${drawFloodlight(-500, palette)}${drawFloodlight(500, palette)}
      ${drawPitch(palette)}${drawTeam()}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
