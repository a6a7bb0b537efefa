const skinColors = ['#F2C6A0', '#8A5638', '#D9A074', '#5C3A26', '#E8B48A', '#B67A50', '#F6D3B4'];
const hairColors = ['#2A1B14', '#15110F', '#6B3E1E', '#15110F', '#C9933A', '#2A1B14', '#8A3B1C'];
const shirtColors = ['#F4F4F6', '#1F2937', '#B4232F', '#0F6B62', '#312E81'];
const shortsColors = ['#171717', '#1E293B', '#E5E7EB'];

const hairStyles = [
  'M-31-4Q-36-44 0-44T31-4Q26-24 14-24Q-8-18-24-24Z',
  'M-30 2Q-54-16-38-40Q-26-64 0-60Q26-64 38-40Q54-16 30 2Q28-24 0-24T-30 2Z',
  'M-31 8Q-44-46 0-44Q44-46 31 8Q26-16 6-26Q-14-8-31 8ZM-12-42a15 15 0 1 1 24 0Z',
  'M-30-8Q-30-39 0-39T30-8Q22-26 0-26T-30-8Z',
  'M-31-2Q-38-38-14-44Q14-60 32-36Q36-20 31-2Q26-22 18-26Q-6-16-24-22Z',
];

const pickItem = (items: string[], index: number) => items[index % items.length] ?? '';

const drawLimb = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const drawMirrored = (shape: string) => `${shape}<g transform="scale(-1 1)">${shape}</g>`;

function drawHead(index: number) {
  const skin = pickItem(skinColors, index);
  const hair = pickItem(hairColors, index);
  const hasBeard = index % 5 === 0 || index % 10 === 3;
  return `
    <rect x="-12" y="20" width="24" height="34" rx="11" fill="${skin}"/>
    <rect x="-12" y="20" width="24" height="22" rx="9" opacity=".16"/>
    ${drawMirrored(`<circle cx="29" cy="2" r="7" fill="${skin}"/>`)}
    <ellipse rx="29" ry="35" fill="${skin}"/>
    ${hasBeard ? `<path d="M-29 2Q-28 40 0 40T29 2Q22 14 0 10Q-22 14-29 2Z" fill="${hair}"/>` : ''}
    <path d="${pickItem(hairStyles, index)}" fill="${hair}"/>
    ${drawMirrored('<ellipse cx="11" cy="-3" rx="2.8" ry="3.6" fill="#1B120D"/>')}
    <path d="M-12 14H12Q10 26 0 26T-12 14Z" fill="#FFF"/>`;
}

const armPoses = {
  lowered: { sleeve: 'M44-272L58-236', arm: 'M54-246L64-206L60-160' },
  raised: { sleeve: 'M44-276L66-304', arm: 'M60-296L82-336L80-388h-4v-8h8v8h-4' },
  onKnee: { sleeve: 'M44-272L60-238', arm: 'M56-246L76-210L58-184' },
};

type PlayerOptions = {
  index: number;
  x: number;
  y: number;
  bibColor: string;
  isCrouching: boolean;
};

/** Draws a player with the feet at `x, y`. `index` selects the skin, hair and kit. */
export function drawPlayer({ index, x, y, bibColor, isCrouching }: PlayerOptions) {
  const skin = pickItem(skinColors, index);
  const shirt = pickItem(shirtColors, index * 2);
  const shorts = pickItem(shortsColors, index);
  const drawArm = ({ sleeve, arm }: typeof armPoses.lowered) =>
    drawLimb(arm, skin, 20) + drawLimb(sleeve, shirt, 28);

  const leg = isCrouching
    ? `<path d="M-1-78L40-96L62-60L-1-44Z" fill="${shorts}"/>` +
      drawLimb('M50-78L45-52', skin, 35) +
      drawLimb('M43-42L34-14', shirt, 30)
    : drawLimb('M23-120L26-70', skin, 28) +
      drawLimb('M26-66L28-16', shirt, 27) +
      `<path d="M-1-166H43L48-108H4Z" fill="${shorts}"/>`;
  const boot = '<path d="M14 0V-18H40Q60-12 60 0Z" fill="#111"/>';
  const restingArm = isCrouching ? armPoses.onKnee : armPoses.lowered;
  const otherArm = !isCrouching && index % 3 === 0 ? armPoses.raised : restingArm;

  return `<g transform="translate(${x} ${y}) scale(${x < 0 ? -1 : 1} ${0.97 + (index % 4) * 0.025})">
    <ellipse rx="78" ry="13" opacity=".28"/>
    <g transform="translate(0 ${isCrouching ? 92 : 0})">
      ${drawArm(otherArm)}<g transform="scale(-1 1)">${drawArm(restingArm)}</g>
      <path d="M-48-284Q0-302 48-284L43-164H-43Z" fill="${shirt}"/>
      <path d="M-38-288L-22-293Q0-252 22-293L38-288Q36-250 46-238L44-172H-44L-46-238Q-36-250-38-288Z" fill="${bibColor}"/>
      <path d="M30-250L46-238L44-172H20Z" opacity=".1"/>
      <g transform="translate(0 -332) rotate(${((index % 3) - 1) * 6})">${drawHead(index)}</g>
    </g>
    ${drawMirrored(leg + boot)}
  </g>`;
}
