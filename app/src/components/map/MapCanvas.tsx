import type { Bounds, Point } from '@school-safety/core/geo';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Config from 'react-native-config';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from '../../themes';
import { PIN_LOOKS, type MapCanvasProps } from './map-props';
import { PlainMap } from './PlainMap';
import { clampArea } from './viewport';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const toRegion = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const toArea = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds =>
  clampArea({
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  });

/** Google's map crashes Android when the build has no key. */
export function MapCanvas(props: MapCanvasProps) {
  const hasTiles = Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
  return hasTiles ? <TiledMap {...props} /> : <PlainMap {...props} />;
}

function TiledMap({ frame, pins, route, onPress, onAreaChange }: MapCanvasProps) {
  const { mode, colors, tones } = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) {
      map.current?.animateToRegion(toRegion(frame));
    }
  }, [frame, ready]);
  const press = ({ latitude, longitude }: LatLng) => onPress?.({ lat: latitude, lng: longitude });

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(frame)}
      userInterfaceStyle={mode}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={region => onAreaChange(toArea(region))}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && press(nativeEvent.coordinate)
      }
      // On Android a tap on a shop or station is reported here alone.
      onPoiClick={({ nativeEvent }) => press(nativeEvent.coordinate)}
    >
      {route && (
        <Polyline coordinates={route.map(toLatLng)} strokeColor={colors.accent} strokeWidth={4} />
      )}
      {pins.map(({ id, kind, place, label }, index) => (
        <Marker
          key={id}
          coordinate={toLatLng(place)}
          title={label}
          zIndex={index}
          pinColor={tones[PIN_LOOKS[kind].tone].solid}
        />
      ))}
    </MapView>
  );
}
