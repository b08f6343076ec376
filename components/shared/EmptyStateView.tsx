import { View } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';
import { useIsShortScreen } from '@/hooks/shared/useIsShortScreen';

import Artwork from './Artwork';
import Button, { type ButtonAction } from './Button';
import CenteredMessage from './CenteredMessage';
import type { IconName } from './Icon';
import IconTile from './IconTile';

interface EmptyStateViewProps {
  title: string;
  message?: string;
  artwork?: ArtworkName;
  /** Replaces the drawing, for a section or for a subject that has no drawing. */
  icon?: IconName;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export default function EmptyStateView({
  title,
  message,
  artwork = 'noResults',
  icon,
  action,
  secondaryAction,
}: EmptyStateViewProps) {
  const artworkWidth = useIsShortScreen() ? 156 : 252;
  return (
    <View className="grow items-center justify-center gap-4 px-2 py-6">
      {icon ? (
        <IconTile icon={icon} tone="primary" size={64} isRound />
      ) : (
        <Artwork name={artwork} width={artworkWidth} height={artworkWidth / 1.2} />
      )}
      <CenteredMessage title={title} message={message} />
      {(action ?? secondaryAction) && (
        <View className="mt-2 w-full max-w-[270px] gap-3">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="soft" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
