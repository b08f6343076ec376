import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { AppText, Artwork, IconButton } from '@/components/shared';
import { COLOR_TOKENS, SHADOWS } from '@/constants/colors';
import type { MapViewport, MapViewProps } from '@/lib/device/map/types';

import CountryOutline from './map/CountryOutline';
import {
  clusterPins,
  convertMetresToPixels,
  type PinCluster,
  projectPoint,
  unprojectPoint,
  type WorldPoint,
} from './map/projection';
import StreetPattern from './map/StreetPattern';

const MIN_ZOOM = 5;
const MAX_ZOOM = 18;
const MIN_STREET_ZOOM = 9;
/** The box in which a marker is aligned to its point. */
const ANCHOR_BOX_SIZE = 240;

/** Follows `viewport` whenever it is a new object, and the member's gestures in between. */
function useCamera(viewport: MapViewport) {
  const [state, setState] = useState({ viewport, camera: viewport });
  if (state.viewport !== viewport) setState({ viewport, camera: viewport });

  function moveCamera(offset: WorldPoint, zoomChange = 0) {
    setState(({ viewport, camera: { center, zoom } }) => {
      const { x, y } = projectPoint(center, zoom);
      const camera = {
        center: unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom),
        zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom + zoomChange)),
      };
      return { viewport, camera };
    });
  }
  return { ...state.camera, moveCamera };
}

function Anchored(props: { point: WorldPoint; anchor: 'center' | 'bottom'; children: ReactNode }) {
  const { point, anchor, children } = props;
  const isCentered = anchor === 'center';
  return (
    <View
      style={[
        styles.anchorBox,
        {
          left: point.x - ANCHOR_BOX_SIZE / 2,
          top: point.y - ANCHOR_BOX_SIZE / (isCentered ? 2 : 1),
          justifyContent: isCentered ? 'center' : 'flex-end',
        },
      ]}
    >
      {children}
    </View>
  );
}

function ClusterButton({ cluster, onPress }: { cluster: PinCluster; onPress: () => void }) {
  const { firstPin, count } = cluster;
  const isSingle = count === 1;
  return (
    <Pressable
      role="button"
      aria-label={isSingle ? firstPin.label : `${firstPin.label} +${count - 1}`}
      onPress={onPress}
      className={`h-10 w-10 items-center justify-center rounded-full ${isSingle ? 'bg-white' : 'border-[3px] border-surface bg-primary'}`}
      style={{ boxShadow: SHADOWS.light.floating }}
    >
      {isSingle ? (
        <Artwork name="logo" width={24} style={{ opacity: firstPin.isMuted ? 0.35 : 1 }} />
      ) : (
        <AppText variant="bodyStrong" color="onPrimary">
          {count}
        </AppText>
      )}
    </Pressable>
  );
}

/** Draws true positions and radii on invented streets, where MapLibre's native code is missing. */
export default function StandInMapView(props: MapViewProps) {
  const { pins, circles, markers, colorScheme, onPinPress, onMapPress } = props;
  const { center, zoom, moveCamera } = useCamera(props.viewport);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const colors = COLOR_TOKENS[colorScheme];
  const worldCenter = projectPoint(center, zoom);
  const origin = { x: worldCenter.x - width / 2, y: worldCenter.y - height / 2 };
  const convertToScreen = ({ x, y }: WorldPoint) => ({ x: x - origin.x, y: y - origin.y });
  const visiblePins = pins.filter((pin) => {
    const { x, y } = convertToScreen(projectPoint(pin, zoom));
    return x > 0 && x < width && y > 0 && y < height;
  });

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => moveCamera({ x: -changeX, y: -changeY })),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x, y }) =>
        onMapPress?.(unprojectPoint({ x: origin.x + x, y: origin.y + y }, zoom)),
      ),
  );

  function handleClusterPress({ firstPin, count, x, y }: PinCluster) {
    if (count > 1) moveCamera({ x: x - worldCenter.x, y: y - worldCenter.y }, 2);
    else if (onPinPress) onPinPress(firstPin.id);
    else onMapPress?.({ lat: firstPin.lat, lng: firstPin.lng });
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-canvas"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View testID="map" collapsable={false} style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            {zoom < MIN_STREET_ZOOM ? (
              <CountryOutline origin={origin} zoom={zoom} colorScheme={colorScheme} />
            ) : (
              <StreetPattern
                center={worldCenter}
                width={width}
                height={height}
                colorScheme={colorScheme}
              />
            )}
            {circles.map((circle) => {
              const { x, y } = convertToScreen(projectPoint(circle, zoom));
              const radius = convertMetresToPixels(circle.radiusM, circle.lat, zoom);
              const paint = { fill: colors.primary, stroke: colors.primary, strokeWidth: 1.5 };
              return (
                <Circle
                  key={circle.id}
                  cx={x}
                  cy={y}
                  r={radius}
                  fillOpacity={0.025}
                  strokeOpacity={0.5}
                  {...paint}
                />
              );
            })}
          </Svg>
        </View>
      </GestureDetector>
      {clusterPins(visiblePins, zoom).map((cluster) => (
        <Anchored key={cluster.firstPin.id} point={convertToScreen(cluster)} anchor="center">
          <ClusterButton cluster={cluster} onPress={() => handleClusterPress(cluster)} />
        </Anchored>
      ))}
      {markers.map(({ id, anchor, element, ...position }) => (
        <Anchored key={id} point={convertToScreen(projectPoint(position, zoom))} anchor={anchor}>
          <View style={styles.marker}>{element}</View>
        </Anchored>
      ))}
      <View className="absolute right-4 top-[24%] gap-2">
        <IconButton icon="plus" label="Zoom in" onPress={() => moveCamera({ x: 0, y: 0 }, 1)} />
        <IconButton icon="minus" label="Zoom out" onPress={() => moveCamera({ x: 0, y: 0 }, -1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchorBox: {
    position: 'absolute',
    width: ANCHOR_BOX_SIZE,
    height: ANCHOR_BOX_SIZE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  marker: { pointerEvents: 'none' },
});
