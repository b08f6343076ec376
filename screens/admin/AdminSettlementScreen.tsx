import { useTranslation } from 'react-i18next';

import PeriodField from '@/components/admin/PeriodField';
import StoreField from '@/components/admin/StoreField';
import {
  LabeledRowGroup,
  ListRow,
  Screen,
  ScreenHeader,
  showSubmitError,
  useAppForm,
} from '@/components/shared';
import { usePeriodValidators } from '@/hooks/admin/usePeriodValidators';
import { useExportSettlement } from '@/hooks/admin/useReports';
import { getPresetPeriod } from '@/lib/admin/periods';
import type { RootScreenProps } from '@/types/navigation';

function WorkbookContents({ hasStore }: { hasStore: boolean }) {
  const { t } = useTranslation();
  return (
    <LabeledRowGroup label={t('admin.settlement.contents')}>
      <ListRow
        icon="grid"
        tone="secondary"
        title={t(hasStore ? 'admin.settlement.dailySheet' : 'admin.settlement.storeSheet')}
        subtitle={t('admin.settlement.figureColumns')}
      />
      <ListRow
        icon="users"
        tone="reward"
        title={t('admin.settlement.staffSheet')}
        subtitle={t('admin.settlement.staffColumns')}
      />
    </LabeledRowGroup>
  );
}

export default function AdminSettlementScreen({ route }: RootScreenProps<'AdminSettlement'>) {
  const { t } = useTranslation();
  const exportSettlement = useExportSettlement();
  const periodValidators = usePeriodValidators();
  const form = useAppForm({
    defaultValues: { storeId: route.params?.storeId ?? null, period: getPresetPeriod('thisMonth') },
    onSubmit: ({ value: { storeId, period }, formApi }) =>
      exportSettlement
        .mutateAsync({ ...period, storeId: storeId ?? undefined })
        .catch((error: unknown) => showSubmitError(formApi, error)),
  });
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('admin.settlement.title')} />}
        footer={<form.SubmitButton label={t('admin.settlement.export')} icon="download" />}
        className="gap-6"
      >
        <form.AppField name="storeId">{() => <StoreField isOptional />}</form.AppField>
        <form.AppField name="period" validators={periodValidators}>
          {() => <PeriodField />}
        </form.AppField>
        <form.Subscribe selector={(state) => state.values.storeId !== null}>
          {(hasStore) => <WorkbookContents hasStore={hasStore} />}
        </form.Subscribe>
      </Screen>
    </form.AppForm>
  );
}
