import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText, Button, Stepper, Tag } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { type CartLine, MAX_LINE_QUANTITY } from '@/lib/catalog/cartLines';
import { resolveOptions } from '@/lib/catalog/options';
import type { MenuItem } from '@/lib/catalog/types';

import OptionSelector from '../OptionSelector';
import ItemFacts from './ItemFacts';
import ItemHero from './ItemHero';
import ItemOptionsLayout from './ItemOptionsLayout';

interface ItemOptionsFormProps {
  item: MenuItem;
  isSoldOut: boolean;
  /** The line of the cart that is being edited. */
  editedLine: CartLine | undefined;
  onSubmit: (line: CartLine) => void;
}

function ItemTitle({ item }: { item: MenuItem }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const description = getLocalizedText(item, 'description');
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="heading1" role="heading" className="shrink">
            {getLocalizedText(item, 'name')}
          </AppText>
          {item.earnsReward && <Tag label={t('catalog.item.earns')} tone="reward" icon="award" />}
        </View>
        <AmountText amount={item.price} variant="numeralSm" />
      </View>
      {description !== '' && (
        <AppText variant="bodySmall" color="textMuted">
          {description}
        </AppText>
      )}
    </View>
  );
}

export default function ItemOptionsForm({
  item,
  isSoldOut,
  editedLine,
  onSubmit,
}: ItemOptionsFormProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const [selection, setSelection] = useState(editedLine?.options ?? {});
  const [quantity, setQuantity] = useState(editedLine?.quantity ?? 1);
  const { options, unitPrice, imageUrl, thumbnailUrl } = resolveOptions(item, selection);
  const submitLabel = t(editedLine ? 'catalog.item.update' : 'catalog.item.add', {
    amount: formatWon(unitPrice * quantity),
  });

  const footer = (
    <View className="flex-row items-center gap-3.5">
      {!isSoldOut && (
        <Stepper
          label={t('catalog.item.quantity')}
          value={quantity}
          min={1}
          max={MAX_LINE_QUANTITY}
          onChange={setQuantity}
        />
      )}
      <Button
        label={isSoldOut ? t('catalog.item.soldOut') : submitLabel}
        isDisabled={isSoldOut}
        className="flex-1"
        onPress={() => onSubmit({ menuItemId: item.id, options, quantity })}
      />
    </View>
  );
  return (
    <ItemOptionsLayout
      tint={item.tint}
      hero={<ItemHero imageUrl={imageUrl} thumbnailUrl={thumbnailUrl} isSoldOut={isSoldOut} />}
      footer={footer}
      hasCartButton={!editedLine}
    >
      <ItemTitle item={item} />
      {item.options.length > 0 && (
        <OptionSelector groups={item.options} selection={selection} onChange={setSelection} />
      )}
      <ItemFacts item={item} />
    </ItemOptionsLayout>
  );
}
