import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { encodeCode128 } from '@/lib/code128';

interface BarcodeProps {
  digits: string;
  label: string;
  height: number;
}

/** Code 128 across the width of its parent: dark on white in both schemes, as scanners need. */
export default function Barcode({ digits, label, height }: BarcodeProps) {
  const colors = useColorTokens();
  const { bars, moduleCount } = encodeCode128(digits);
  const path = bars.map(({ offset, width }) => `M${offset} 0h${width}v1h-${width}z`).join('');
  return (
    <View accessible role="img" aria-label={label} className="self-stretch bg-white">
      <Svg width="100%" height={height} viewBox={`0 0 ${moduleCount} 1`} preserveAspectRatio="none">
        <Path d={path} fill={colors.ink} />
      </Svg>
    </View>
  );
}
