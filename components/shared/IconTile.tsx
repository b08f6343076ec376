import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/tones';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

import Icon, { type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export default function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  isRound = false,
}: IconTileProps) {
  const colors = useColorTokens();
  const { background, foreground } = TONES[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.3),
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}
