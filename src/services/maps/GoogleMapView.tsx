import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import NativeMap, {Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapViewProps} from './MapView';

const STREET_ZOOM = 15;

/** The Google Maps SDK crashes when this mounts in a build with no API key. */
export function GoogleMapView({
  coordinates: {latitude, longitude},
  markerTitle,
  markerColor,
  isDark,
  onLoad,
}: MapViewProps): ReactNode {
  const center = {latitude, longitude};
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <NativeMap
      // Android reads `userInterfaceStyle` only when it creates the view.
      key={colorScheme}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={colorScheme}
      initialCamera={{center, zoom: STREET_ZOOM, heading: 0, pitch: 0}}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={() => onLoad()}
      style={[StyleSheet.absoluteFill, styles.map]}>
      <Marker coordinate={center} title={markerTitle} pinColor={markerColor} />
    </NativeMap>
  );
}

const styles = StyleSheet.create({map: {direction: 'ltr'}});
