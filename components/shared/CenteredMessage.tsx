import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';

interface CenteredMessageProps {
  title: string;
  message?: ReactNode;
  titleVariant?: 'heading1' | 'heading2';
}

/** A heading and its explanation, as in empty states, dialogs and results. */
export default function CenteredMessage({
  title,
  message,
  titleVariant = 'heading2',
}: CenteredMessageProps) {
  return (
    <View className="gap-2 self-stretch">
      <AppText variant={titleVariant} role="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
