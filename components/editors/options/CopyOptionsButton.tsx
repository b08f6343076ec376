import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  EmptyStateView,
  ListRow,
  MenuImage,
  PagedList,
  TextButton,
} from '@/components/shared';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { MenuItem } from '@/lib/catalog/types';
import { copyGroups } from '@/lib/editors/optionGroups';
import type { OptionGroupValues } from '@/types/optionValues';

export default function CopyOptionsButton({
  onCopy,
}: {
  onCopy: (groups: OptionGroupValues[]) => void;
}) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { data, error, refetch } = useMenu();
  const items = data?.filter(({ options }) => options.length > 0);

  function copyOptions(item: MenuItem) {
    setIsOpen(false);
    onCopy(copyGroups(item.options));
  }

  return (
    <>
      <TextButton
        icon="copy"
        color="textMuted"
        label={t('editors.options.copy')}
        className="my-1"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('editors.options.copy')}
        isFullHeight
      >
        <PagedList
          layout="plain"
          query={{ data: items, error, refetch }}
          empty={<EmptyStateView icon="sliders" title={t('editors.options.nothingToCopy')} />}
          renderItem={(item) => (
            <ListRow
              leading={<MenuImage imageUrl={item.thumbnailUrl} tint={item.tint} />}
              title={getLocalizedText(item, 'name')}
              subtitle={item.options.map((group) => getLocalizedText(group, 'name')).join(' · ')}
              onPress={() => copyOptions(item)}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
