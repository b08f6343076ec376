import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, InlineNotice } from '@/components/shared';
import type { Counter } from '@/hooks/counter/useCounter';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { getCoveringTopupAmount } from '@/lib/counter/saleDraft';

interface ShortfallPanelProps {
  counter: Counter;
  shortfall: number;
}

/** The two ways on when the card cannot cover the sale. */
export default function ShortfallPanel({ counter, shortfall }: ShortfallPanelProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { updateDraft } = counter;
  return (
    <>
      <InlineNotice
        tone="danger"
        title={t('counter.sale.shortfallTitle', { amount: formatWon(shortfall) })}
        message={t('counter.sale.shortfallMessage')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          label={t('counter.sale.takeAtTill')}
          onPress={() => updateDraft({ isShortfallAtTill: true })}
          className="grow"
        />
        <Button
          label={t('counter.sale.topUpFirst')}
          onPress={() =>
            updateDraft({ mode: 'topup', topupAmount: getCoveringTopupAmount(shortfall) })
          }
          className="grow"
        />
      </View>
    </>
  );
}
