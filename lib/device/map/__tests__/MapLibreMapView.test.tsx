import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { calculateDistanceM } from '@/lib/catalog/distance';

import MapLibreMapView from '../MapLibreMapView';
import type { MapViewProps } from '../types';

const mockCamera = { easeTo: jest.fn() };
const mockSource = { getClusterExpansionZoom: jest.fn(async () => 12) };

// MapLibre throws on import without its native code, so each component becomes a plain view.
jest.mock('@maplibre/maplibre-react-native', () => {
  const React = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const mockComponent = (name: string, getHandle?: () => object) =>
    function MockComponent({ ref, id, ...props }: { ref?: unknown; id?: string }) {
      React.useImperativeHandle(ref, () => getHandle?.());
      return <View testID={id ?? name} {...props} />;
    };
  return {
    Map: mockComponent('map'),
    Camera: mockComponent('camera', () => mockCamera),
    GeoJSONSource: mockComponent('source', () => mockSource),
    Images: mockComponent('images'),
    Layer: mockComponent('layer'),
    Marker: mockComponent('marker'),
  };
});

const SEONGSU = { lat: 37.5447, lng: 127.0557 };
const DEFAULT_PROPS: MapViewProps = {
  viewport: { center: SEONGSU, zoom: 14 },
  pins: [{ id: 'store-1', label: '성수 DT점', isMuted: false, ...SEONGSU }],
  circles: [],
  markers: [],
  colorScheme: 'light',
  mapboxToken: 'pk.test',
};

const renderMap = (props: Partial<MapViewProps> = {}) =>
  render(<MapLibreMapView {...DEFAULT_PROPS} {...props} />);
const getProps = (testId: string) => screen.getByTestId(testId).props;

async function pressFeature(properties: object) {
  const event = {
    nativeEvent: { features: [{ properties }], lngLat: [127, 37.5] },
    stopPropagation: jest.fn(),
  };
  await act(async () => fireEvent(screen.getByTestId('pins'), 'press', event));
  return event;
}

it('loads Mapbox tiles with the token', () => {
  renderMap();

  expect(getProps('map').mapStyle.sources.tiles.tiles).toEqual([
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test',
  ]);
});

it('requests nothing from Mapbox without a token', () => {
  renderMap({ mapboxToken: '' });

  expect(JSON.stringify(getProps('map').mapStyle)).not.toContain('mapbox.com');
});

it('draws no text without a token, because the style then has no glyphs', () => {
  renderMap({ mapboxToken: '' });

  expect(screen.queryByTestId('cluster-counts')).toBeNull();
});

it('clusters the pins, with the longitude first', () => {
  renderMap();

  expect(getProps('pins')).toMatchObject({
    cluster: true,
    data: { features: [{ geometry: { coordinates: [SEONGSU.lng, SEONGSU.lat] } }] },
  });
});

it('reports the pressed pin', async () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress });

  await pressFeature({ pinId: 'store-1' });

  expect(onPinPress).toHaveBeenCalledWith('store-1');
});

it('lets the press of a pin reach the map when pins have no handler', async () => {
  renderMap();

  expect((await pressFeature({ pinId: 'store-1' })).stopPropagation).not.toHaveBeenCalled();
});

it('zooms into a pressed cluster', async () => {
  renderMap();

  await pressFeature({ cluster_id: 7 });

  expect(mockCamera.easeTo).toHaveBeenLastCalledWith({ center: [127, 37.5], zoom: 12 });
});

it('reports the coordinates of a press on the map', () => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { lngLat: [127.1, 37.4] } });

  expect(onMapPress).toHaveBeenCalledWith({ lat: 37.4, lng: 127.1 });
});

it('moves the camera to a new viewport', () => {
  renderMap();

  screen.rerender(
    <MapLibreMapView {...DEFAULT_PROPS} viewport={{ center: { lat: 35, lng: 129 }, zoom: 11 }} />,
  );

  expect(mockCamera.easeTo).toHaveBeenLastCalledWith({ center: [129, 35], zoom: 11 });
});

it('draws a circle at its radius in metres', () => {
  renderMap({ circles: [{ id: 'area', radiusM: 3000, ...SEONGSU }] });

  const ring: [number, number][] = getProps('circles').data.features[0].geometry.coordinates[0];

  expect(new Set(ring.map(([lng, lat]) => calculateDistanceM(SEONGSU, { lat, lng })))).toEqual(
    new Set([3000]),
  );
});

it('anchors a marker at its coordinates', () => {
  renderMap({ markers: [{ id: 'point', anchor: 'bottom', element: <Text>핀</Text>, ...SEONGSU }] });

  expect(getProps('marker')).toMatchObject({
    anchor: 'bottom',
    lngLat: [SEONGSU.lng, SEONGSU.lat],
  });
});
