import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import licenses from '@/assets/licenses.json';
import { AppText, BottomSheet, ListRow, ScreenFrame, ScreenHeader } from '@/components/shared';
import GroupedRow from '@/components/shared/GroupedRow';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';

export default function LicensesScreen() {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const [openEntry, setOpenEntry] = useState<(typeof licenses)[number]>();

  return (
    <ScreenFrame header={<ScreenHeader title={t('account.settings.licenses')} />}>
      <FlatList
        data={licenses}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === licenses.length - 1}>
            <ListRow title={item.id} subtitle={item.license} onPress={() => setOpenEntry(item)} />
          </GroupedRow>
        )}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: 20,
          paddingTop: 8,
          paddingBottom: bottomPadding,
        }}
      />
      <BottomSheet
        isOpen={openEntry !== undefined}
        title={openEntry?.id ?? ''}
        subtitle={openEntry?.license}
        onClose={() => setOpenEntry(undefined)}
      >
        <AppText variant="bodySmall" color="textMuted" selectable>
          {openEntry?.text}
        </AppText>
      </BottomSheet>
    </ScreenFrame>
  );
}
