import type { AnyFormApi } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { SectionHeader, setFieldErrors, showSubmitError } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useStoreMutations } from '@/hooks/editors/useStoreRecords';
import type { AdminStore } from '@/lib/api/editors';
import { hasErrorCode } from '@/lib/api/errors';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { createStoreRequest, createStoreValues, type StoreValues } from '@/lib/editors/storeValues';

import { EditorTextField } from '../editorFields';
import RecordForm from '../RecordForm';
import { type EditorForm, useEditorForm } from '../useEditorForm';
import HoursField from './HoursField';
import LocationFields from './LocationFields';
import ServiceFields from './ServiceFields';

const LIMITS = REQUEST_LIMITS.StoreRequest;

function ContactFields({ form }: { form: EditorForm<StoreValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <EditorTextField
        form={form}
        name="name"
        label={t('editors.stores.name')}
        limits={LIMITS.name}
      />
      <EditorTextField
        form={form}
        name="region"
        label={t('admin.fields.region')}
        placeholder={t('editors.stores.regionExample')}
        limits={LIMITS.region}
      />
      <EditorTextField
        form={form}
        name="phone"
        label={t('admin.fields.phone')}
        inputMode="tel"
        limits={LIMITS.phone}
      />
      <EditorTextField
        form={form}
        name="address"
        label={t('admin.fields.address')}
        limits={LIMITS.address}
      />
    </>
  );
}

export default function StoreForm({ store }: { store: AdminStore | null }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { saveStore, archiveStore, restoreStore } = useStoreMutations();

  function showError(formApi: AnyFormApi, error: unknown) {
    if (hasErrorCode(error, 'STORE_NAME_IN_USE'))
      setFieldErrors(formApi, { name: getErrorMessage(error) });
    else showSubmitError(formApi, error, { phone: t('editors.stores.invalidPhone') });
  }

  const form = useEditorForm({
    defaultValues: createStoreValues(store),
    saveValues: (values) => saveStore({ id: store?.id, body: createStoreRequest(values) }),
    showError,
  });
  return (
    <RecordForm
      form={form}
      resource="stores"
      record={store}
      removeRecord={archiveStore}
      restoreRecord={restoreStore}
    >
      <ContactFields form={form} />
      <SectionHeader title={t('editors.stores.location')} />
      <LocationFields form={form} />
      <SectionHeader title={t('editors.stores.services')} />
      <ServiceFields form={form} />
      <SectionHeader title={t('catalog.hours.title')} />
      <form.AppField name="hours">{() => <HoursField />}</form.AppField>
    </RecordForm>
  );
}
