import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CardThumbnail,
  ErrorNotice,
  QueryView,
  ScalePressable,
  Skeleton,
} from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import { useCardDesigns } from '@/hooks/cards/useCards';
import type { CardDesign } from '@/lib/api/cards';

interface CardDesignChooserProps {
  value: CardDesign;
  onChange: (design: CardDesign) => void;
  /** Small thumbnails in one row, in place of the grid. */
  isSingleRow?: boolean;
}

export default function CardDesignChooser({
  value,
  onChange,
  isSingleRow = false,
}: CardDesignChooserProps) {
  const { t } = useTranslation();
  const getCardName = useCardName();
  const designsQuery = useCardDesigns();
  if (designsQuery.isLoadingError) {
    return <ErrorNotice error={designsQuery.error} onRetry={designsQuery.refetch} />;
  }

  return (
    <QueryView
      query={designsQuery}
      skeleton={<Skeleton className={`rounded-control ${isSingleRow ? 'h-10' : 'h-36'}`} />}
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
              hitSlop={{ top: 5, bottom: 5 }}
              onPress={() => onChange(design)}
              className={`rounded-button border-2 p-0.5 ${isSingleRow ? 'w-1/6' : 'w-1/3'} ${design === value ? 'border-primary' : 'border-transparent'}`}
            >
              <CardThumbnail design={design} width="100%" />
            </ScalePressable>
          ))}
        </View>
      )}
    </QueryView>
  );
}
