import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/shared';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { DELIVERY_RADIUS_LIMITS, type StoreValues } from '@/lib/editors/storeValues';

import { EditorNumberField } from '../editorFields';
import type { EditorForm } from '../useEditorForm';

const SWITCHES = [
  { name: 'open', icon: 'coffee', tone: 'success' },
  { name: 'isCardAccepted', icon: 'credit-card', tone: 'secondary' },
  { name: 'hasDriveThru', icon: 'navigation', tone: 'reward' },
  { name: 'hasDelivery', icon: 'truck', tone: 'primary' },
] as const;

export default function ServiceFields({ form }: { form: EditorForm<StoreValues> }) {
  const { t } = useTranslation();
  const hasDelivery = useStore(form.store, ({ values }) => values.hasDelivery);
  return (
    <>
      <RowGroup>
        {SWITCHES.map(({ name, ...iconProps }) => (
          <form.AppField key={name} name={name}>
            {(field) => (
              <field.SwitchField
                {...iconProps}
                title={t(`editors.stores.switches.${name}.title`)}
                subtitle={t(`editors.stores.switches.${name}.hint`)}
              />
            )}
          </form.AppField>
        ))}
      </RowGroup>
      {hasDelivery && (
        <EditorNumberField
          form={form}
          name="deliveryRadiusM"
          label={t('catalog.store.deliveryRadius')}
          hint={t('editors.stores.radiusHint')}
          suffix="m"
          limits={DELIVERY_RADIUS_LIMITS}
        />
      )}
      <EditorNumberField
        form={form}
        name="preparationSecondsPerUnit"
        label={t('editors.stores.preparation')}
        hint={t('editors.stores.preparationHint')}
        suffix={t('editors.stores.seconds')}
        limits={REQUEST_LIMITS.StoreRequest.preparationSecondsPerUnit}
      />
    </>
  );
}
