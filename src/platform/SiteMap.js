import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const REGION_SPAN = { latitudeDelta: 0.005, longitudeDelta: 0.005 };
const CAMERA_ANIMATION_MS = 200;

/**
 * A map with one pin, interactive only with onPinMove.
 * Mount it only when `maps.isAvailable`: the Google SDK crashes without a key.
 */
const SiteMap = ({ lat, lng, isDark, pinColor, onPinMove, style }) => {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const isInteractive = Boolean(onPinMove);
  const colorScheme = isDark ? 'dark' : 'light';
  const coordinate = { latitude: lat, longitude: lng };

  useEffect(() => {
    if (isReady) {
      mapRef.current.animateCamera(
        { center: { latitude: lat, longitude: lng } },
        { duration: CAMERA_ANIMATION_MS },
      );
    }
  }, [isReady, lat, lng]);

  const handlePinMove = ({ nativeEvent }) => {
    // Android also reports a tap on the pin as a map press.
    if (nativeEvent.action === 'marker-press') {
      return;
    }
    const { latitude, longitude } = nativeEvent.coordinate;
    onPinMove?.({ lat: latitude, lng: longitude });
  };

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        // Android reads userInterfaceStyle only when it creates the view.
        key={colorScheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={colorScheme}
        initialRegion={{ ...coordinate, ...REGION_SPAN }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePinMove}
        onPoiClick={handlePinMove}
      >
        <Marker
          coordinate={coordinate}
          pinColor={pinColor}
          draggable={isInteractive}
          onDragEnd={handlePinMove}
        />
      </MapView>
    </View>
  );
};

export default SiteMap;
