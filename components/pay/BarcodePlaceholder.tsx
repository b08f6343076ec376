import { useTranslation } from 'react-i18next';

import { Button, ListRow, Skeleton, SkeletonGroup } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import type { PaymentBarcodeState } from '@/hooks/home/usePaymentBarcode';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';

interface BarcodePlaceholderProps {
  state: PaymentBarcodeState;
  /** The height of the bars that it stands in for. */
  skeletonClassName: string;
}

/** Takes the barcode's place while it loads, and says why when it cannot be issued. */
export default function BarcodePlaceholder({ state, skeletonClassName }: BarcodePlaceholderProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isNarrowScreen = useIsNarrowScreen();
  const icon = state.isOnline ? 'alert-circle' : 'wifi-off';
  if (state.isOnline && !state.error) {
    return (
      <SkeletonGroup className="items-center gap-2">
        <Skeleton className={`w-full rounded-tag ${skeletonClassName}`} />
        <Skeleton className="h-3 w-3/5 rounded-full" />
      </SkeletonGroup>
    );
  }
  return (
    <ListRow
      icon={isNarrowScreen ? undefined : icon}
      title={t('home.barcode.unavailable')}
      subtitle={state.isOnline ? getErrorMessage(state.error) : t('home.barcode.offline')}
      trailing={
        <Button
          label={t('common.retry')}
          variant="soft"
          size="small"
          onPress={state.renewBarcode}
        />
      }
    />
  );
}
