import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { colors, tones, type Tone } from './tokens';

const ToneContext = createContext<Tone>('dark');

const createCssVariables = (tone: Tone) =>
  vars(
    Object.fromEntries(Object.entries(tones[tone]).map(([name, value]) => [`--${name}`, value])),
  );
const variables = { dark: createCssVariables('dark'), light: createCssVariables('light') };

/** Sets the tone for everything inside, so that `bg-card` or `text-muted` suits its background. */
export function Surface({ tone, style, ...view }: ViewProps & { tone: Tone }) {
  return (
    <ToneContext value={tone}>
      <View {...view} style={[variables[tone], style]} />
    </ToneContext>
  );
}

const palettes = { dark: { ...colors, ...tones.dark }, light: { ...colors, ...tones.light } };

/** The surface's colours as values, for what takes no class: icons, drawings, gradients. */
export const usePalette = () => palettes[useContext(ToneContext)];
