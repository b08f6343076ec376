import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import type { SaleLine } from '@/lib/api/orders';

type NamedLine = Pick<SaleLine, 'name' | 'nameEn' | 'kind' | 'quantity'>;

export function useLineText() {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();

  /** "카페 라떼 2잔" */
  function getLineTitle(line: NamedLine): string {
    const key = line.kind === 'drink' ? 'orders.line.drink' : 'orders.line.other';
    return t(key, { name: getLocalizedText(line, 'name'), quantity: line.quantity });
  }

  /** "카페 라떼 2잔 외 1가지" */
  function getOrderTitle([firstLine, ...otherLines]: readonly NamedLine[]): string {
    const name = firstLine ? getLineTitle(firstLine) : '';
    return otherLines.length ? t('orders.line.andMore', { name, count: otherLines.length }) : name;
  }

  return { getLineTitle, getOrderTitle };
}
