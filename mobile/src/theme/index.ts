export { IconSet, loadFonts } from './fonts';
export { Surface, usePalette } from './Surface';
export { colors, fonts, radii, tones, type Tone } from './tokens';
