import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useShakeStyle } from '@/hooks/shared/useShakeStyle';

import BottomSheet from './BottomSheet';
import Button, { type ButtonAction } from './Button';
import CenteredMessage from './CenteredMessage';
import type { IconName } from './Icon';
import IconTile from './IconTile';

interface RefusalSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: ReactNode;
  icon?: IconName;
  /** The button that applies the fix. */
  action?: ButtonAction;
  /** The figures behind the refusal, such as `KeyValueRow`s; they get a muted panel. */
  children?: ReactNode;
}

function RefusalIcon({ icon }: { icon: IconName }) {
  const shakeStyle = useShakeStyle(true);
  return (
    <Animated.View style={shakeStyle}>
      <IconTile icon={icon} tone="danger" size={60} />
    </Animated.View>
  );
}

export default function RefusalSheet({
  isOpen,
  onClose,
  title,
  message,
  icon = 'alert-circle',
  action,
  children,
}: RefusalSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {action && <Button {...action} />}
      <Button label={t('common.close')} variant="neutral" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} isHeaderHidden footer={footer}>
      <View className="items-center gap-3.5 py-2">
        <RefusalIcon icon={icon} />
        <CenteredMessage title={title} message={message} />
      </View>
      {children ? (
        <View className="rounded-button bg-surface-muted px-4 py-3">{children}</View>
      ) : null}
    </BottomSheet>
  );
}
