import {
  Camera,
  CircleLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/tokens';
import {
  MAP_HEIGHT,
  MAP_STYLE,
  MAP_ZOOM,
  type VenueMapProps,
} from './venueMapProps';

const PIN = {
  circleRadius: 9,
  circleColor: colors.amber,
  circleStrokeWidth: 3,
  circleStrokeColor: colors.page,
};

const GIVE_UP_MS = 20_000;

let prepared: Promise<void> | undefined;

/** Only once: on Android, each call about telemetry makes a hidden map and never destroys it. */
function prepareMapbox(token: string) {
  prepared ??= setAccessToken(token).then(() => setTelemetryEnabled(false));
  return prepared;
}

/** A pin on a map that cannot be moved. */
export default function MapboxPin({ token, at, onFail }: VenueMapProps) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    prepareMapbox(token).then(() => setReady(true), onFail);
  }, [token, onFail]);
  // On Android the library never calls onMapLoadingError, and would leave a blank box.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    if (drawn) return;
    const timer = setTimeout(onFail, GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [drawn, onFail]);
  if (!ready) return <View style={styles.map} />;

  const coordinates = [at.lng, at.lat];
  return (
    <MapView
      styleURL={`mapbox://styles/${MAP_STYLE}`}
      scrollEnabled={false}
      zoomEnabled={false}
      gestureSettings={{ quickZoomEnabled: false }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android's default is drawn outside the view tree, so a card's corners and a screen's fade would miss it.
      surfaceView={false}
      onDidFinishLoadingMap={() => setDrawn(true)}
      onMapLoadingError={onFail}
      style={styles.map}
    >
      <Camera
        centerCoordinate={coordinates}
        zoomLevel={MAP_ZOOM}
        animationMode="none"
      />
      <ShapeSource id="venue" shape={{ type: 'Point', coordinates }}>
        <CircleLayer id="pin" style={PIN} />
      </ShapeSource>
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
