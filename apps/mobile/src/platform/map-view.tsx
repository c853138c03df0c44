import { Camera, GeoJSONSource, Layer, Map } from '@maplibre/maplibre-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lineLayer, plainStyle, type MapViewProps } from './map-style';

/** A map for display only: it moves with `camera` and takes no gestures. */
export function MapView({
  label,
  styleUrl,
  backgroundColor,
  lines,
  camera,
  onStyleFailed,
}: MapViewProps): ReactNode {
  return (
    <Map
      // Layers that are added to one style do not outlive it.
      key={backgroundColor}
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      mapStyle={styleUrl ?? plainStyle(backgroundColor)}
      attribution={styleUrl !== undefined}
      logo={false}
      compass={false}
      dragPan={false}
      touchZoom={false}
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      // A surface view ignores its parent's rounded corners.
      androidView="texture"
      onDidFailLoadingMap={onStyleFailed}
    >
      <Camera {...camera} duration={0} />
      {lines.map((each) => (
        <GeoJSONSource key={each.id} id={each.id} data={each.data}>
          <Layer {...lineLayer(each)} />
        </GeoJSONSource>
      ))}
    </Map>
  );
}
