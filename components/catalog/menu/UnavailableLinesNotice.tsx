import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CheckedLine } from '@/lib/catalog/cartLines';

/** Names the lines of the cart that this store cannot make. They leave it only on request. */
export default function UnavailableLinesNotice({ lines }: { lines: CheckedLine[] }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const removeLines = useCartStore((state) => state.removeLines);
  const names = lines.map(({ item }) =>
    item ? getLocalizedText(item, 'name') : t('catalog.cart.discontinued'),
  );
  return (
    <InlineNotice
      tone="danger"
      title={t('catalog.cart.unavailable')}
      message={[...new Set(names)].join(', ')}
      action={{
        label: t('catalog.cart.removeUnavailable'),
        onPress: () => removeLines(lines.map(({ id }) => id)),
      }}
    />
  );
}
