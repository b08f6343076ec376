import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GRADIENTS } from '@/constants/colors';

/** A backdrop along the bottom edge of a `feature` gradient. */
export default function Hills() {
  const [fill] = GRADIENTS.feature;
  return (
    <View aria-hidden className="absolute inset-x-0 -bottom-8 h-28">
      <Svg width="100%" height="100%" viewBox="0 0 390 112" preserveAspectRatio="none">
        <Path d="M0 30Q70 0 150 24T310 22T390 20V112H0Z" fill={fill} opacity={0.55} />
        <Path d="M0 66Q90 40 180 62T390 52V112H0Z" fill={fill} opacity={0.7} />
      </Svg>
    </View>
  );
}
