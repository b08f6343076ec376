import {
  type FilterSpecification,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Images,
  Layer,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useRef } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { ColorTokens } from '@/constants/colors';

import { createPinFeatures } from './features';
import type { MapPin, MapViewport } from './types';

const IMAGES = { 'store-pin': require('@/assets/map/store-pin.png') };
/** The image has three pixels to a point. */
const IMAGE_SCALE = 1 / 3;
const CLUSTER_MAX_ZOOM = 13;
const IS_CLUSTER: FilterSpecification = ['has', 'point_count'];
const IS_PIN: FilterSpecification = ['!', ['has', 'point_count']];

interface PinLayersProps {
  pins: MapPin[];
  colors: ColorTokens;
  /** The style has glyphs only with a Mapbox token; without, a cluster's size shows its count. */
  hasGlyphs: boolean;
  onPinPress?: (pinId: string) => void;
  onClusterPress: (viewport: MapViewport) => void;
}

export default function PinLayers(props: PinLayersProps) {
  const { pins, colors, hasGlyphs, onPinPress, onClusterPress } = props;
  const sourceRef = useRef<GeoJSONSourceRef>(null);

  async function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>) {
    const { features, lngLat } = event.nativeEvent;
    const { pinId, cluster_id: clusterId } = features[0]?.properties ?? {};
    if (clusterId === undefined) {
      // Without a handler, the press goes on to the map, as one beside the pin would.
      if (onPinPress) event.stopPropagation();
      return onPinPress?.(pinId);
    }
    event.stopPropagation();
    const zoom = await sourceRef.current?.getClusterExpansionZoom(clusterId);
    if (zoom !== undefined) onClusterPress({ center: { lng: lngLat[0], lat: lngLat[1] }, zoom });
  }

  return (
    <>
      <Images images={IMAGES} />
      <GeoJSONSource
        ref={sourceRef}
        id="pins"
        data={createPinFeatures(pins)}
        cluster
        clusterMaxZoom={CLUSTER_MAX_ZOOM}
        onPress={handlePress}
      >
        <Layer
          id="clusters"
          type="circle"
          filter={IS_CLUSTER}
          paint={{
            'circle-color': colors.primary,
            'circle-radius': ['step', ['get', 'point_count'], 18, 10, 22, 100, 27],
            'circle-stroke-color': colors.surface,
            'circle-stroke-width': 3,
          }}
        />
        {hasGlyphs && (
          <Layer
            id="cluster-counts"
            type="symbol"
            filter={IS_CLUSTER}
            layout={{
              'text-field': ['to-string', ['get', 'point_count']],
              'text-font': ['DIN Pro Bold'],
              'text-size': 15,
              'text-allow-overlap': true,
            }}
            paint={{ 'text-color': colors.onPrimary }}
          />
        )}
        <Layer
          id="pin-discs"
          type="circle"
          filter={IS_PIN}
          paint={{
            'circle-color': colors.white,
            'circle-radius': 18,
            'circle-stroke-color': colors.borderStrong,
            'circle-stroke-width': 1,
          }}
        />
        <Layer
          id="pin-logos"
          type="symbol"
          filter={IS_PIN}
          layout={{
            'icon-image': 'store-pin',
            'icon-size': IMAGE_SCALE,
            'icon-allow-overlap': true,
          }}
          paint={{ 'icon-opacity': ['case', ['get', 'isMuted'], 0.35, 1] }}
        />
      </GeoJSONSource>
    </>
  );
}
