import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DURATIONS } from '@/constants/motion';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';

import Artwork from './Artwork';
import ScaleIn from './ScaleIn';

const COLUMN_COUNT = 6;
/** A fixed tilt for each index, so that the stamps look pressed by hand. */
const STAMP_ANGLES = [-6, 4, -3, 8, -8, 5, 9, -4, 3, -7, 6, 0];

interface StampGridProps {
  count: number;
  /** How many of the last filled stamps land with an animation. */
  newCount?: number;
}

function Stamp({ index, count, newCount = 0 }: StampGridProps & { index: number }) {
  const size = useIsNarrowScreen() ? 36 : 41;
  const isLast = index === STAMPS_PER_COUPON - 1;
  if (index >= count) return <Artwork name={isLast ? 'stampReward' : 'stampEmpty'} width={size} />;

  const stamp = (
    <Artwork
      name={isLast ? 'stampReward' : 'stampFilled'}
      width={size}
      style={{ transform: [{ rotate: `${STAMP_ANGLES[index]}deg` }] }}
    />
  );
  const newIndex = index - (count - newCount);
  if (newIndex < 0) return stamp;
  return (
    <ScaleIn fromScale={1.4} delayMs={DURATIONS.stamp + newIndex * DURATIONS.stampStagger}>
      {stamp}
    </ScaleIn>
  );
}

export default function StampGrid(props: StampGridProps) {
  const { t } = useTranslation();
  const label = t('common.stampProgress', { filled: props.count, total: STAMPS_PER_COUPON });
  return (
    <View accessible role="img" aria-label={label} className="gap-2">
      {[0, COLUMN_COUNT].map((firstIndex) => (
        <View key={firstIndex} className="flex-row justify-between">
          {Array.from({ length: COLUMN_COUNT }, (_, column) => (
            <Stamp key={column} index={firstIndex + column} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}
