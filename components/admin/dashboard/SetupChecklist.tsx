import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Artwork, ListRow, RowGroup, SurfaceCard, Tag } from '@/components/shared';
import type { Dashboard } from '@/lib/api/admin';

const STEPS = [
  { route: 'AdminStoreList', icon: 'map-pin', countName: 'storeCount', minCount: 1 },
  { route: 'AdminMenuItemList', icon: 'coffee', countName: 'menuItemCount', minCount: 1 },
  // `employeeCount` includes the first operator.
  { route: 'AdminEmployeeList', icon: 'users', countName: 'employeeCount', minCount: 2 },
] as const;

/** What a new chain needs before its first order. Draws nothing once every step is done. */
export default function SetupChecklist({ counts }: Pick<Dashboard, 'counts'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = STEPS.map((step) => ({ ...step, isDone: counts[step.countName] >= step.minCount }));
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;
  return (
    <SurfaceCard isPadded={false} className="px-4 pt-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="bodySmallStrong" color="primary">
            {t('admin.setup.progress', { doneCount, stepCount: steps.length })}
          </AppText>
          <AppText variant="heading2" role="heading">
            {t('admin.setup.title')}
          </AppText>
        </View>
        <Artwork name="store" width={80} height={64} />
      </View>
      <RowGroup isPlain>
        {steps.map(({ route, icon, isDone }) => (
          <ListRow
            key={route}
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'primary'}
            title={t(`admin.setup.steps.${route}.title`)}
            subtitle={t(`admin.setup.steps.${route}.hint`)}
            trailing={isDone && <Tag label={t('admin.setup.done')} tone="success" />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </SurfaceCard>
  );
}
