import { useTranslation } from 'react-i18next';

import { MenuImage, SwitchRow, Tag } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import { useSoldOutChange } from '@/hooks/staff/useConsoleStore';
import type { Schema } from '@/lib/api/types';
import { showToast } from '@/stores/toastStore';

interface SoldOutRowProps {
  item: Schema<'MenuItem'>;
  isSoldOut: boolean;
}

export default function SoldOutRow({ item, isSoldOut: isSavedAsSoldOut }: SoldOutRowProps) {
  const { t } = useTranslation();
  const name = useFormatters().getLocalizedText(item, 'name');
  const isCompact = useIsCompactLayout();
  const change = useSoldOutChange(item.id);
  // The switch moves at once, and moves back if the request fails.
  const isSoldOut = change.isPending ? change.variables : isSavedAsSoldOut;

  function changeAvailability(isAvailable: boolean) {
    const message = isAvailable
      ? t('staff.soldOut.restored', { name })
      : t('staff.soldOut.marked', { name });
    change.mutate(!isAvailable, { onSuccess: () => showToast(message) });
  }

  return (
    <SwitchRow
      leading={<MenuImage imageUrl={item.thumbnailUrl} tint={item.tint} isSoldOut={isSoldOut} />}
      title={name}
      accessibilityLabel={t('staff.soldOut.switch', { name })}
      value={isSoldOut || isCompact ? undefined : t('staff.soldOut.available')}
      trailing={isSoldOut && <Tag label={t('common.soldOut')} tone="inverse" />}
      isOn={!isSoldOut}
      onChange={changeAvailability}
    />
  );
}
