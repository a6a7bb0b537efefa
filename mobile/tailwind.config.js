const { colors, fonts, radii, tones } = require('./src/theme/tokens');

// Each surface sets these variables, so one class is right on dark and on light.
const toneColors = Object.keys(tones.dark).map((name) => [name, `var(--${name})`]);
const inPixels = Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]);

module.exports = {
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a family of its own, which a font weight on top would thicken again.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, ...Object.fromEntries(toneColors) },
    fontFamily: fonts,
    extend: { borderRadius: Object.fromEntries(inPixels), maxWidth: { column: '520px' } },
  },
};
