/** Colours that are the same on every surface. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  night: '#101012',
  coal: '#171717',
  gold: '#F0B429',
  violet: '#7A43DB',
  bib: { orange: '#FB923C', blue: '#60A5FA', green: '#4ADE80', white: '#F4F4F6' },
  /** Backgrounds for initials, each dark enough for white text. */
  avatars: ['#53209E', '#1E5AA8', '#0F6B62', '#8A4B0F', '#9D2560', '#3F4A5F'],
};

const dark = {
  page: colors.night,
  card: '#1D1D21',
  row: '#29292E',
  line: '#34343A',
  /** A card's border, which only a light page needs. */
  edge: '#1D1D21',
  ink: colors.white,
  muted: '#ABABB6',
  action: colors.violet,
  accent: colors.gold,
  good: '#4ADE80',
  bad: '#FF6B74',
  'accent-soft': '#372F20',
  'good-soft': '#1A3124',
  'bad-soft': '#3A2025',
};

const light: typeof dark = {
  page: colors.white,
  card: colors.white,
  row: '#F4F4F6',
  line: '#E5E5E8',
  edge: '#E5E5E8',
  ink: colors.coal,
  muted: '#5B6472',
  action: '#53209E',
  accent: '#53209E',
  good: '#15733A',
  bad: '#B4232F',
  'accent-soft': '#F1EAFC',
  'good-soft': '#E7F6EC',
  'bad-soft': '#FDEEEF',
};

/** Colours that follow the surface they are on. */
export const tones = { dark, light };
export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'OpenSans_400Regular',
  semibold: 'OpenSans_600SemiBold',
  bold: 'OpenSans_700Bold',
};

export const radii = { button: 13, field: 16, card: 22, sheet: 28 };
