import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardThumbnail, QueryView, ScalePressable, Skeleton } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import { useCardDesigns } from '@/hooks/cards/useCards';
import type { CardDesign } from '@/lib/api/cards';

interface CardDesignChooserProps {
  value: CardDesign;
  onChange: (design: CardDesign) => void;
}

export default function CardDesignChooser({ value, onChange }: CardDesignChooserProps) {
  const { t } = useTranslation();
  const getCardName = useCardName();
  const designsQuery = useCardDesigns();
  return (
    <QueryView
      query={designsQuery}
      skeleton={<Skeleton className="h-36 rounded-control" />}
      isStaleNoticeHidden
    >
      {(designs) => (
        <View
          role="radiogroup"
          aria-label={t('cards.designLabel')}
          className="-m-1 flex-row flex-wrap"
        >
          {designs.map((design) => (
            <ScalePressable
              key={design}
              role="radio"
              aria-label={getCardName({ design })}
              aria-checked={design === value}
              haptic="selection"
              onPress={() => onChange(design)}
              className={`w-1/3 rounded-button border-2 p-0.5 ${design === value ? 'border-primary' : 'border-transparent'}`}
            >
              <CardThumbnail design={design} width="100%" />
            </ScalePressable>
          ))}
        </View>
      )}
    </QueryView>
  );
}
