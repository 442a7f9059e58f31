import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from '../views';
import { hasMapsApiKey } from './config';
import { getBoundingRegion } from './mapRegion';

// The Maps SDK has no error event for a refused key or a failed tile.
const TILE_TIMEOUT_MS = 10_000;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function GoogleMapView({
  isDark,
  markers,
  onTilesUnavailable,
}: MapViewProps): ReactElement | null {
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  const reportTilesUnavailable = useEffectEvent(onTilesUnavailable);

  useEffect(() => {
    if (!hasMapsApiKey()) {
      reportTilesUnavailable();
      return undefined;
    }
    if (hasLoadedTiles) {
      return undefined;
    }
    const timer = setTimeout(() => reportTilesUnavailable(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoadedTiles]);

  // On iOS, mounting a Google map without a key terminates the app.
  if (!hasMapsApiKey()) {
    return null;
  }

  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <MapView
      // Android reads `userInterfaceStyle` only at mount.
      key={colorScheme}
      onMapLoaded={() => setHasLoadedTiles(true)}
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      region={getBoundingRegion(markers)}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      userInterfaceStyle={colorScheme}
    >
      {markers.map(({ color, id, initials, label, lat, lng }) => (
        <Marker
          accessibilityLabel={label}
          anchor={CENTRE_ANCHOR}
          coordinate={{ latitude: lat, longitude: lng }}
          key={id}
          title={label}
        >
          <View
            style={[
              styles.marker,
              initials ? styles.badge : styles.dot,
              { backgroundColor: color },
            ]}
          >
            <Text allowFontScaling={false} style={styles.initials}>
              {initials}
            </Text>
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  badge: { height: 34, width: 34 },
  dot: { height: 22, width: 22 },
  initials: { color: 'white', fontFamily: 'Montserrat-Bold', fontSize: 11 },
  marker: {
    alignItems: 'center',
    borderColor: 'white',
    borderRadius: 17,
    borderWidth: 2,
    justifyContent: 'center',
  },
});
