import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import createIconSet from '@expo/vector-icons/createIconSet';
import { loadAsync } from 'expo-font';
import iconFont from '../../assets/icon-font.ttf';
import iconGlyphs from '../../assets/icon-glyphs.json';

/** The Ionicons in use. After naming a new one, run `npm run icon-font -w mobile`. */
export const IconSet = createIconSet(iconGlyphs, 'fullside-icons', iconFont);

export const loadFonts = () =>
  loadAsync({ OpenSans_400Regular, OpenSans_600SemiBold, OpenSans_700Bold, ...IconSet.font });
