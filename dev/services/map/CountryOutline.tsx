import { Polygon, Rect } from 'react-native-svg';

import type { ColorSchemeName } from '@/constants/colors';

import { projectPoint, type WorldPoint } from './projection';
import { PALETTES } from './StreetPattern';

/** Rough coastlines of the peninsula and of Jeju, as "lat,lng" pairs. */
const COASTLINES = [
  `43,120 43,131 41.6,129.7 40.8,129.7 40.1,128.4 39.8,127.6 39.2,127.5 38.6,128.4 37.8,129
   37.1,129.4 36.1,129.45 36.05,129.6 35.5,129.45 35.1,129.2 35,128.75 34.75,128.65 34.85,128.15
   34.6,127.8 34.7,127.55 34.45,127.3 34.6,127.05 34.3,126.55 34.45,126.15 34.9,126.25 35.5,126.45
   35.9,126.6 36.4,126.5 36.8,126.15 37,126.75 37.4,126.4 37.8,126.3 37.75,125.5 38.1,124.75
   38.7,125.15 39.5,125.4 39.8,124.2 39.4,122.4 40.8,122`,
  '33.3,126.16 33.47,126.3 33.56,126.7 33.48,126.95 33.3,126.83 33.22,126.55 33.2,126.27',
];

interface CountryOutlineProps {
  /** The world point at the top left of the view. */
  origin: WorldPoint;
  zoom: number;
  colorScheme: ColorSchemeName;
}

export default function CountryOutline({ origin, zoom, colorScheme }: CountryOutlineProps) {
  const { block, pond } = PALETTES[colorScheme];

  function projectPair(pair: string): string {
    const [lat = 0, lng = 0] = pair.split(',').map(Number);
    const { x, y } = projectPoint({ lat, lng }, zoom);
    return `${x - origin.x},${y - origin.y}`;
  }

  return (
    <>
      <Rect width="100%" height="100%" fill={pond} />
      {COASTLINES.map((coastline) => (
        <Polygon
          key={coastline}
          points={coastline.split(/\s+/).map(projectPair).join(' ')}
          fill={block}
          stroke={block}
          strokeWidth={8}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
