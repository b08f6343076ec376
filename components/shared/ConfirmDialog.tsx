import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShadowStyle } from '@/hooks/shared/useColorTokens';

import Button from './Button';
import CenteredMessage from './CenteredMessage';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Overlay from './Overlay';
import OverlayScrollView from './OverlayScrollView';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and keeps the dialog open. */
  isLoading?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  /** Figures or a notice, between the message and the buttons. */
  children?: ReactNode;
}

export default function ConfirmDialog({
  isOpen,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const shadowStyle = useShadowStyle('floating');

  function closeUnlessLoading() {
    if (!isLoading) onClose();
  }

  return (
    <Overlay
      isOpen={isOpen}
      onClose={closeUnlessLoading}
      accessibilityLabel={title}
      placement="center"
    >
      <View
        className="mx-4 my-14 shrink gap-5 rounded-sheet bg-surface p-5 pt-7"
        style={shadowStyle}
      >
        <OverlayScrollView className="gap-4">
          {icon && (
            <View className="items-center">
              <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} />
            </View>
          )}
          <CenteredMessage title={title} message={message} />
          {children}
        </OverlayScrollView>
        <View className="flex-row flex-wrap-reverse gap-2">
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={closeUnlessLoading}
            className="grow"
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
            className="grow"
          />
        </View>
      </View>
    </Overlay>
  );
}
