import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountEntry,
  ListRow,
  MenuImage,
  RowGroup,
  Stepper,
  TextButton,
} from '@/components/shared';
import { useMenu } from '@/hooks/catalog/useMenu';
import type { Counter } from '@/hooks/counter/useCounter';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import {
  type CartLine,
  checkLine,
  countUnits,
  getLineId,
  MAX_CART_UNITS,
  MAX_LINE_QUANTITY,
} from '@/lib/catalog/cartLines';

const MAX_SALE_AMOUNT = 9_999_900;
const SALE_AMOUNT_STEP = 100;

interface SaleLineRowProps {
  line: CartLine;
  maxQuantity: number;
  onChangeQuantity: (quantity: number) => void;
}

function SaleLineRow({ line, maxQuantity, onChangeQuantity }: SaleLineRowProps) {
  const { t } = useTranslation();
  const { formatWon, getLocalizedText } = useFormatters();
  const isCompact = useIsCompactLayout();
  const checkedLine = checkLine(line, useMenu().data ?? [], []);
  const { item, thumbnailUrl, unitPrice } = checkedLine;
  const name = item ? getLocalizedText(item, 'name') : t('common.soldOut');
  const details = [formatWon(unitPrice), getLocalizedText(checkedLine, 'description')];
  return (
    <ListRow
      leading={
        item && !isCompact && <MenuImage imageUrl={thumbnailUrl} tint={item.tint} size={44} />
      }
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Stepper
          label={name}
          value={line.quantity}
          min={1}
          max={maxQuantity}
          onChange={onChangeQuantity}
          onRemove={() => onChangeQuantity(0)}
        />
      }
    />
  );
}

function AmountRows({ counter: { draft, updateDraft } }: { counter: Counter }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View className="py-4">
        <AmountEntry
          label={t('counter.sale.amount')}
          value={draft.amount ?? 0}
          onChange={(amount) => updateDraft({ amount })}
          min={0}
          max={MAX_SALE_AMOUNT}
          step={SALE_AMOUNT_STEP}
          autoFocus={!draft.amount}
        />
      </View>
      <ListRow
        title={t('counter.sale.rewardUnits')}
        subtitle={t('counter.sale.rewardUnitsHint')}
        trailing={
          <Stepper
            label={t('counter.sale.rewardUnits')}
            value={draft.rewardUnitCount}
            max={MAX_CART_UNITS}
            onChange={(rewardUnitCount) => updateDraft({ rewardUnitCount })}
          />
        }
      />
      <TextButton
        icon="coffee"
        label={t('counter.sale.chooseItems')}
        onPress={() => updateDraft({ amount: null })}
      />
    </RowGroup>
  );
}

interface SaleEntryProps {
  counter: Counter;
  onAddItem: () => void;
}

/** The sale's items, or a typed amount with the number of units that earn. */
export default function SaleEntry({ counter, onAddItem }: SaleEntryProps) {
  const { t } = useTranslation();
  const { lines, amount } = counter.draft;
  const freeUnitCount = MAX_CART_UNITS - countUnits(lines);

  function changeQuantity(changedLine: CartLine, quantity: number) {
    const newLines = lines.map((line) => (line === changedLine ? { ...line, quantity } : line));
    counter.updateDraft({ lines: newLines.filter((line) => line.quantity > 0) });
  }

  if (amount !== null) return <AmountRows counter={counter} />;
  return (
    <RowGroup>
      {lines.map((line) => (
        <SaleLineRow
          key={getLineId(line)}
          line={line}
          maxQuantity={Math.min(MAX_LINE_QUANTITY, line.quantity + freeUnitCount)}
          onChangeQuantity={(quantity) => changeQuantity(line, quantity)}
        />
      ))}
      <View className="flex-row flex-wrap justify-around">
        <TextButton icon="plus" label={t('counter.sale.addItem')} onPress={onAddItem} />
        {lines.length === 0 && (
          <TextButton
            icon="edit-3"
            label={t('counter.sale.enterAmount')}
            onPress={() => counter.updateDraft({ amount: 0 })}
          />
        )}
      </View>
    </RowGroup>
  );
}
