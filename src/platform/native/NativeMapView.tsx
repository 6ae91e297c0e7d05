import Constants from 'expo-constants';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme';

import type { MapMarker, MapRegion, MapViewProps } from '../types';

const MOVE_DURATION_MS = 350;
/** Apple Maps centers a marker on its coordinate; this makes Google Maps do the same. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps crashes on Android without an API key. Apple Maps needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

function toNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

function StaticMarker({ marker }: { marker: MapMarker }): ReactElement {
  // Android redraws a marker's bitmap while it tracks changes, and draws it once more when tracking stops.
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!hasLayout}
      stopPropagation
      onPress={marker.onPress}
    >
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={marker.accessibilityLabel}
        collapsable={false}
        onLayout={() => setHasLayout(true)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { ref, initialRegion, markers, userPosition, onRegionChange, onPress } = props;
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const isMapReady = useRef(false);
  const pendingRegion = useRef<MapRegion | null>(null);
  const [lastRegion, setLastRegion] = useState(initialRegion);

  // A map ignores animateToRegion until it is ready.
  function moveToRegion(region: MapRegion): void {
    pendingRegion.current = isMapReady.current ? null : region;
    if (!isMapReady.current) return;
    mapRef.current?.animateToRegion(toNativeRegion(region), isMotionReduced ? 0 : MOVE_DURATION_MS);
  }

  useImperativeHandle(ref, () => ({ moveToRegion }));

  return (
    <MapView
      // Android reads userInterfaceStyle only when the map is created, and markers are drawn once.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      initialRegion={toNativeRegion(lastRegion)}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => {
        isMapReady.current = true;
        if (pendingRegion.current) moveToRegion(pendingRegion.current);
      }}
      onRegionChangeComplete={(nativeRegion) => {
        const region = toMapRegion(nativeRegion);
        setLastRegion(region);
        onRegionChange(region);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress();
      }}
    >
      {markers.map((marker) => (
        <StaticMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
