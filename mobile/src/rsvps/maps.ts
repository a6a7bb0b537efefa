import { Linking, Platform } from 'react-native';
import { showErrorToast } from '../components/ui';

/** Searches for `venue` in the device's maps app, or in the browser if there is none. */
export function openVenueInMaps(venue: string) {
  const query = encodeURIComponent(venue);
  const webUrl = `https://www.google.com/maps/search/?api=1&query=${query}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: webUrl,
  });
  Linking.openURL(url)
    .catch(() => Linking.openURL(webUrl))
    .catch(showErrorToast);
}
