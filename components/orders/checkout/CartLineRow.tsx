import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, MenuImage, ScalePressable, Stepper, Tag } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import { type CheckedLine, MAX_CART_UNITS, MAX_LINE_QUANTITY } from '@/lib/catalog/cartLines';

interface CartLineRowProps {
  line: CheckedLine;
  cartUnitCount: number;
}

export default function CartLineRow({ line, cartUnitCount }: CartLineRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon, getLocalizedText } = useFormatters();
  const replaceLine = useCartStore((cart) => cart.replaceLine);
  const removeLines = useCartStore((cart) => cart.removeLines);
  const { id, item, menuItemId, options, problem } = line;
  const name = item ? getLocalizedText(item, 'name') : t('orders.cart.unknownItem');
  const description = getLocalizedText(line, 'description');
  const isEditable = Boolean(item?.options.length);
  // Stacked, the amount and the stepper share a row under the name.
  const isStacked = useIsCompactLayout();
  const amount = problem ? (
    <Tag label={t(`orders.cart.problem.${problem}`)} tone="danger" className="mt-1" />
  ) : (
    <AppText variant="bodyStrong">{formatWon(line.unitPrice * line.quantity)}</AppText>
  );

  return (
    <View className={isStacked ? '' : 'flex-row items-center gap-2'}>
      <ScalePressable
        accessibilityHint={t('orders.fix.changeOptions')}
        disabled={!item}
        onPress={() => navigation.navigate('ItemOptions', { menuItemId, lineId: id })}
        className={`flex-row items-center gap-3 ${isStacked ? '' : 'flex-1'}`}
      >
        <MenuImage
          imageUrl={line.thumbnailUrl}
          tint={item?.tint}
          size={isStacked ? 48 : 56}
          isSoldOut={!!problem}
        />
        <View className="flex-1">
          <View className="flex-row items-center gap-0.5">
            <AppText variant="bodyStrong" className="shrink">
              {name}
            </AppText>
            {isEditable && <Icon name="chevron-right" size={15} color="textMuted" />}
          </View>
          {description ? (
            <AppText variant="bodySmall" color="textMuted">
              {description}
            </AppText>
          ) : null}
          {!isStacked && amount}
        </View>
      </ScalePressable>
      <View
        className={isStacked ? 'flex-row flex-wrap items-center justify-between pl-[60px]' : ''}
      >
        {isStacked && amount}
        <Stepper
          label={name}
          value={line.quantity}
          min={1}
          max={Math.min(MAX_LINE_QUANTITY, line.quantity + MAX_CART_UNITS - cartUnitCount)}
          onChange={(quantity) => replaceLine(id, { menuItemId, options, quantity })}
          onRemove={() => removeLines([id])}
        />
      </View>
    </View>
  );
}
