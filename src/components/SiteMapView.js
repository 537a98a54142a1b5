import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../hooks/usePlatform';
import { useColors, useIsDarkTheme } from '../theme';

/** The site's pin on a map, or nothing in a build with no Maps key. `onPinMove` makes it draggable. */
const SiteMapView = ({ lat, lng, label, height, onPinMove }) => {
  const { isAvailable, SiteMap } = usePlatform().maps;
  const colors = useColors();
  const isDark = useIsDarkTheme();
  if (!isAvailable) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height, backgroundColor: colors.neutralTint }}
    >
      <SiteMap
        lat={lat}
        lng={lng}
        isDark={isDark}
        pinColor={colors.accent}
        onPinMove={onPinMove}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

export default SiteMapView;
