import { StyleSheet, View } from 'react-native';

import { CONFETTI_COLORS } from '@/constants/colors';

import ScaleIn from './ScaleIn';

const PIECES = [
  { left: '22%', top: '2%', angle: -30, length: 12 },
  { left: '74%', top: '1%', angle: 15, length: 12 },
  { left: '86%', top: '10%', angle: 0, length: 6 },
  { left: '94%', top: '36%', angle: 45, length: 12 },
  { left: '2%', top: '46%', angle: 0, length: 6 },
  { left: '0%', top: '84%', angle: 10, length: 12 },
  { left: '8%', top: '18%', angle: 95, length: 12 },
  { left: '95%', top: '88%', angle: 60, length: 12 },
] as const;

/** Scatters confetti around the edges of its parent. */
export default function Confetti() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      {PIECES.map(({ left, top, angle, length }, index) => (
        <View key={index} className="absolute" style={{ left, top }}>
          <ScaleIn fromScale={0} delayMs={150 + index * 40}>
            <View
              className="h-1.5 rounded-full"
              style={{
                width: length,
                backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
                transform: [{ rotate: `${angle}deg` }],
              }}
            />
          </ScaleIn>
        </View>
      ))}
    </View>
  );
}
