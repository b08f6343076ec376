import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Divider, KeyValueRow } from '@/components/shared';
import type { MenuItem } from '@/lib/catalog/types';
import { formatNumber } from '@/lib/format';

/** Calories, caffeine and allergens; nothing for an item that has none of them, such as a tumbler. */
export default function ItemFacts({ item }: { item: MenuItem }) {
  const { t } = useTranslation();
  const { calories, caffeineMg, allergens } = item;
  if (calories === null && caffeineMg === null && allergens.length === 0) return null;
  const allergenNames = allergens.map((allergen) => t(`catalog.allergen.${allergen}`)).join(', ');
  return (
    <>
      <Divider />
      <View className="gap-2.5">
        <AppText variant="bodyStrong" role="heading">
          {t('catalog.item.facts')}
        </AppText>
        <View className="rounded-button bg-surface-muted px-4 py-2">
          {calories !== null && (
            <KeyValueRow
              label={t('catalog.item.calories')}
              value={`${formatNumber(calories)} kcal`}
            />
          )}
          {caffeineMg !== null && (
            <KeyValueRow
              label={t('catalog.item.caffeine')}
              value={`${formatNumber(caffeineMg)} mg`}
            />
          )}
          <KeyValueRow
            label={t('catalog.item.allergens')}
            value={allergenNames || t('catalog.item.noAllergens')}
          />
        </View>
        {item.options.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('catalog.item.factsHint')}
          </AppText>
        )}
      </View>
    </>
  );
}
