import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Artwork, CenteredMessage, ListRow, RowGroup } from '@/components/shared';

const STEPS = [
  { name: 'export', icon: 'share', tone: 'secondary' },
  { name: 'edit', icon: 'edit-3', tone: 'reward' },
  { name: 'import', icon: 'check-circle', tone: 'success' },
] as const;

export default function WorkbookGuide() {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center gap-2 pb-2">
        <Artwork name="store" width={140} height={112} />
        <CenteredMessage title={t('editors.workbook.heading')} />
      </View>
      <RowGroup>
        {STEPS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            title={t(`editors.workbook.steps.${name}.title`)}
            subtitle={t(`editors.workbook.steps.${name}.hint`)}
          />
        ))}
      </RowGroup>
      <AppText variant="bodySmall" color="textMuted" className="px-1">
        {t('editors.workbook.rules')}
      </AppText>
    </>
  );
}
