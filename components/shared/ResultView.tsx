import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import CardFace from './CardFace';
import CenteredMessage from './CenteredMessage';
import Confetti from './Confetti';
import Icon from './Icon';
import ScaleIn from './ScaleIn';

interface ResultViewProps {
  title: string;
  message?: string;
  /** Draws this card design, tilted, behind the check. */
  cardDesign?: string;
  /** The receipt, such as a `SurfaceCard` of `KeyValueRow`s. */
  children?: ReactNode;
}

/** A completed payment, top-up or claim. It plays the success haptic once. */
export default function ResultView({ title, message, cardDesign, children }: ResultViewProps) {
  useEffect(() => playHaptic('success'), []);
  return (
    <View className="gap-5">
      <View className="items-center pt-5">
        <Confetti />
        {cardDesign && (
          <View className="-mb-10 w-[72%]" style={{ transform: [{ rotate: '-4deg' }] }}>
            <CardFace design={cardDesign} />
          </View>
        )}
        <ScaleIn>
          <View className="h-16 w-16 items-center justify-center rounded-full border-4 border-surface bg-primary">
            <Icon name="check" size={30} color="onPrimary" />
          </View>
        </ScaleIn>
      </View>
      <CenteredMessage title={title} message={message} titleVariant="heading1" />
      {children}
    </View>
  );
}
