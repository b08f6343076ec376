import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

interface NetworkStatusBannerProps {
  message?: string;
  className?: string;
}

/** Says that the content on screen may be out of date. The caller decides when it shows. */
export default function NetworkStatusBanner({ message, className = '' }: NetworkStatusBannerProps) {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      className={`min-h-[34px] flex-row items-center gap-2 rounded-control bg-inverse px-3.5 py-2 ${className}`}
    >
      <Icon name="wifi-off" size={15} color="onInverse" />
      <AppText variant="bodySmallStrong" color="onInverse" className="flex-1">
        {message ?? t('common.offline.banner')}
      </AppText>
    </View>
  );
}
