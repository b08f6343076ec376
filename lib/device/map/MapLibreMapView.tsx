import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef } from 'react';

import { COLOR_TOKENS } from '@/constants/colors';

import { convertToLngLat, createCircleFeatures } from './features';
import { createMapStyle } from './mapStyle';
import PinLayers from './PinLayers';
import type { MapViewport, MapViewProps } from './types';

const MIN_ZOOM = 5;
const MAX_ZOOM = 18;

function convertToCameraStop({ center, zoom }: MapViewport) {
  return { center: convertToLngLat(center), zoom };
}

export default function MapLibreMapView(props: MapViewProps) {
  const { viewport, pins, circles, markers, colorScheme, mapboxToken, onMapPress } = props;
  const colors = COLOR_TOKENS[colorScheme];
  const cameraRef = useRef<CameraRef>(null);

  // The map mounts its children after its first layout, so the ref is empty on the first run.
  useEffect(() => {
    cameraRef.current?.easeTo(convertToCameraStop(viewport));
  }, [viewport]);

  return (
    <Map
      mapStyle={createMapStyle(mapboxToken, colorScheme)}
      // A surface view ignores the rounded corners and the transitions of its parents.
      androidView="texture"
      // These are MapLibre's own ornaments; the caller draws the attribution of the tiles.
      logo={false}
      attribution={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) => onMapPress?.({ lng: lngLat[0], lat: lngLat[1] })}
    >
      <Camera
        ref={cameraRef}
        initialViewState={convertToCameraStop(viewport)}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <GeoJSONSource id="circles" data={createCircleFeatures(circles)}>
        <Layer
          id="circle-fills"
          type="fill"
          paint={{ 'fill-color': colors.primary, 'fill-opacity': 0.025 }}
        />
        <Layer
          id="circle-outlines"
          type="line"
          paint={{ 'line-color': colors.primary, 'line-opacity': 0.5, 'line-width': 1.5 }}
        />
      </GeoJSONSource>
      <PinLayers
        pins={pins}
        colors={colors}
        hasGlyphs={mapboxToken !== ''}
        onPinPress={props.onPinPress}
        onClusterPress={(target) => cameraRef.current?.easeTo(convertToCameraStop(target))}
      />
      {markers.map((marker) => (
        <Marker key={marker.id} lngLat={convertToLngLat(marker)} anchor={marker.anchor}>
          {marker.element}
        </Marker>
      ))}
    </Map>
  );
}
