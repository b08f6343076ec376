import { Fragment } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import { COLOR_TOKENS, type ColorSchemeName } from '@/constants/colors';

import type { WorldPoint } from './projection';

const BLOCK_SIZE = 64;
const ROTATION_DEGREES = 14;
const AVENUE_INTERVAL = 4;

function createPalette(colorScheme: ColorSchemeName) {
  const colors = COLOR_TOKENS[colorScheme];
  const isLight = colorScheme === 'light';
  return {
    block: isLight ? colors.border : colors.surface,
    avenue: isLight ? colors.surface : colors.border,
    park: colors.tintGreen,
    pond: colors.secondarySoft,
  };
}

export const PALETTES = { light: createPalette('light'), dark: createPalette('dark') };

interface StreetPatternProps {
  center: WorldPoint;
  width: number;
  height: number;
  colorScheme: ColorSchemeName;
}

/** The same value from 0 to 1 for the same block, so that the streets stay put while panning. */
function hashBlock(column: number, row: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43_758.5453) % 1;
}

function listIndexes(center: number, reach: number): number[] {
  const firstIndex = Math.floor((center - reach) / BLOCK_SIZE);
  return Array.from({ length: Math.ceil((2 * reach) / BLOCK_SIZE) + 1 }, (_, i) => firstIndex + i);
}

/** Invented city blocks in place of map tiles. */
export default function StreetPattern({ center, width, height, colorScheme }: StreetPatternProps) {
  const palette = PALETTES[colorScheme];
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const centerX = center.x * Math.cos(angle) + center.y * Math.sin(angle);
  const centerY = center.y * Math.cos(angle) - center.x * Math.sin(angle);
  const reach = Math.hypot(width, height) / 2;
  const columns = listIndexes(centerX, reach);
  const rows = listIndexes(centerY, reach);
  const isAvenue = (index: number) => index % AVENUE_INTERVAL === 0;

  function renderBlock(column: number, row: number) {
    const hash = hashBlock(column, row);
    const x = column * BLOCK_SIZE - centerX + 3;
    const y = row * BLOCK_SIZE - centerY + 3;
    const side = BLOCK_SIZE - 6;
    const fill = hash < 0.03 ? palette.pond : hash < 0.11 ? palette.park : palette.block;
    const splitAt = hash > 0.5 ? side * (hash - 0.25) : side;
    return (
      <Fragment key={`${column},${row}`}>
        <Rect x={x} y={y} width={side} height={splitAt} rx={6} fill={fill} />
        {splitAt < side && (
          <Rect
            x={x}
            y={y + splitAt + 4}
            width={side}
            height={side - splitAt - 4}
            rx={6}
            fill={fill}
          />
        )}
      </Fragment>
    );
  }

  const avenueProps = { stroke: palette.avenue, strokeWidth: 13 };
  return (
    <G transform={`translate(${width / 2} ${height / 2}) rotate(${ROTATION_DEGREES})`}>
      {columns.flatMap((column) => rows.map((row) => renderBlock(column, row)))}
      {columns.filter(isAvenue).map((column) => {
        const x = column * BLOCK_SIZE - centerX;
        return <Line key={column} x1={x} x2={x} y1={-reach} y2={reach} {...avenueProps} />;
      })}
      {rows.filter(isAvenue).map((row) => {
        const y = row * BLOCK_SIZE - centerY;
        const span = { x1: -reach, x2: reach, y1: y, y2: y };
        return (
          <Fragment key={row}>
            <Line {...span} {...avenueProps} />
            {row % (3 * AVENUE_INTERVAL) === 0 && (
              <Line {...span} stroke={COLOR_TOKENS[colorScheme].reward} strokeWidth={3} />
            )}
          </Fragment>
        );
      })}
    </G>
  );
}
