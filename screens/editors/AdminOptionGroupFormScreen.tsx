import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionGroupFields from '@/components/editors/options/OptionGroupFields';
import { ConfirmDialog, IconButton, Screen, ScreenHeader, useAppForm } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { createGroupValues, upsertGroup } from '@/lib/editors/optionGroups';
import type { RootScreenProps } from '@/types/navigation';
import type { OptionGroupValues } from '@/types/optionValues';

function DeleteGroupButton({ onDelete }: { onDelete: () => void }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = t('editors.delete.confirm');
  return (
    <>
      <IconButton icon="trash-2" label={label} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        icon="trash-2"
        isDestructive
        title={t('editors.options.removalTitle')}
        message={t('editors.options.removalMessage')}
        confirmLabel={label}
        onConfirm={onDelete}
      />
    </>
  );
}

/** Edits one option group and returns all groups to the menu item's form, which saves them. */
export default function AdminOptionGroupFormScreen({
  route,
  navigation,
}: RootScreenProps<'AdminOptionGroupForm'>) {
  const { t } = useTranslation();
  const { crypto } = useDeviceServices();
  const { groups, groupId } = route.params;
  const [group] = useState(
    () => groups.find(({ id }) => id === groupId) ?? createGroupValues(crypto.createUuid),
  );

  function returnGroups(editedGroups: OptionGroupValues[]) {
    navigation.popTo('AdminMenuItemForm', { editedGroups }, { merge: true });
  }

  const form = useAppForm({
    defaultValues: group,
    onSubmit: ({ value }) => returnGroups(upsertGroup(groups, value)),
  });
  const deleteButton = groupId && (
    <DeleteGroupButton onDelete={() => returnGroups(groups.filter(({ id }) => id !== groupId))} />
  );
  return (
    <form.AppForm>
      <Screen
        header={
          <ScreenHeader
            title={t(groupId ? 'editors.options.edit' : 'editors.options.create')}
            actions={deleteButton}
          />
        }
        footer={<form.SubmitButton label={t('editors.form.apply')} hasErrorSummary />}
      >
        <OptionGroupFields form={form} groups={groups} groupId={group.id} />
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
