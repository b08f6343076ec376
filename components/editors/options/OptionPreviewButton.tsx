import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionSelector from '@/components/catalog/OptionSelector';
import { BottomSheet, TextButton } from '@/components/shared';
import type { OptionSelection } from '@/lib/catalog/types';
import { convertToOptionGroup } from '@/lib/editors/optionGroups';
import type { OptionGroupValues } from '@/types/optionValues';

function OptionPreview({ groups }: { groups: OptionGroupValues[] }) {
  const [selection, setSelection] = useState<OptionSelection>({});
  return (
    <OptionSelector
      groups={groups.map(convertToOptionGroup)}
      selection={selection}
      onChange={setSelection}
    />
  );
}

/** Lets the operator try the controls that members will get, before saving. */
export default function OptionPreviewButton({ groups }: { groups: OptionGroupValues[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        icon="eye"
        color="textMuted"
        label={t('editors.options.preview')}
        className="my-1"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('editors.options.preview')}
        subtitle={t('editors.options.previewHint')}
      >
        <OptionPreview groups={groups} />
      </BottomSheet>
    </>
  );
}
