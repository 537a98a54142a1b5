import { Linking, Platform } from 'react-native';
import Config from 'react-native-config';

import SiteMap from './SiteMap';

/** Opens the site in the device's map app. The pin is the destination and address is its label. */
async function openDirections({ lat, lng, address }) {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URI.
  const label = encodeURIComponent(address)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');

  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
  );
}

export const maps = {
  isAvailable: Boolean(Config.GOOGLE_MAPS_API_KEY),
  SiteMap,
  openDirections,
};
