import { StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

// About 550 m.
const SPAN_DEGREES = 0.005;

/** A view-only map that fills its parent: Google Maps on Android, Apple Maps on iOS. */
export function MapView({ lat, lng }) {
  const coordinate = { latitude: lat, longitude: lng };

  return (
    <NativeMapView
      key={`${lat},${lng}`}
      liteMode
      initialRegion={{
        ...coordinate,
        latitudeDelta: SPAN_DEGREES,
        longitudeDelta: SPAN_DEGREES,
      }}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={false}
      toolbarEnabled={false}
      zoomEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} />
    </NativeMapView>
  );
}
