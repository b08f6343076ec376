import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Screen, ScreenHeader, SurfaceCard } from '@/components/shared';
import type { RootScreenProps } from '@/types/navigation';

export default function LegalDocumentScreen({ route }: RootScreenProps<'LegalDocument'>) {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${route.params.document}`, { returnObjects: true });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <SurfaceCard isPadded={false} className="gap-6 p-5">
        {sections.map(({ heading, body }, index) => (
          <View key={heading} className="gap-1.5">
            <AppText variant="heading3" role="heading">
              {index + 1}. {heading}
            </AppText>
            <AppText color="textMuted" selectable>
              {body}
            </AppText>
          </View>
        ))}
      </SurfaceCard>
    </Screen>
  );
}
