import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';

interface BackButtonProps {
  /** Draws a cross, for the end of a flow. */
  isClose?: boolean;
  /** Defaults to going back one screen. */
  onPress?: () => void;
  variant?: 'surface' | 'glass';
}

export default function BackButton({ isClose = false, onPress, variant }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBackOnce() {
    // A second tap can arrive while the screen is closing, and would close the next one too.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <IconButton
      icon={isClose ? 'x' : 'arrow-left'}
      label={isClose ? t('common.close') : t('common.back')}
      variant={variant}
      onPress={onPress ?? goBackOnce}
    />
  );
}
