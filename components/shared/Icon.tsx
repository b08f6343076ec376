import Feather from '@expo/vector-icons/Feather';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

export type IconName = keyof typeof Feather.glyphMap | 'barcode';

const BARCODE_PATH =
  'M2 7V5a2 2 0 0 1 2-2h2M18 3h2a2 2 0 0 1 2 2v2M22 17v2a2 2 0 0 1-2 2h-2M6 21H4a2 2 0 0 1-2-2v-2M6.5 8v8M10.5 8v8M14 8v8M17.5 8v8';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the label. */
export default function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useColorTokens();
  if (name !== 'barcode') {
    return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={BARCODE_PATH}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
