import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import { COLOR_TOKENS, type ColorSchemeName } from '@/constants/colors';

const MAPBOX_API_URL = 'https://api.mapbox.com';
const MAPBOX_STYLE_IDS = { light: 'streets-v12', dark: 'dark-v11' } as const;

/** MapLibre does not read `mapbox://` styles, so the tiles are Mapbox's static raster tiles. */
export function createMapStyle(token: string, colorScheme: ColorSchemeName): StyleSpecification {
  const background = {
    id: 'background',
    type: 'background',
    paint: { 'background-color': COLOR_TOKENS[colorScheme].surfaceMuted },
  } as const;
  if (!token) return { version: 8, sources: {}, layers: [background] };

  const query = `access_token=${encodeURIComponent(token)}`;
  const styleUrl = `${MAPBOX_API_URL}/styles/v1/mapbox/${MAPBOX_STYLE_IDS[colorScheme]}`;
  return {
    version: 8,
    glyphs: `${MAPBOX_API_URL}/fonts/v1/mapbox/{fontstack}/{range}.pbf?${query}`,
    sources: {
      tiles: {
        type: 'raster',
        tiles: [`${styleUrl}/tiles/512/{z}/{x}/{y}@2x?${query}`],
        tileSize: 512,
      },
    },
    layers: [background, { id: 'tiles', type: 'raster', source: 'tiles' }],
  };
}
