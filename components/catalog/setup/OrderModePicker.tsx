import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Artwork, SurfaceCard } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useIsShortScreen } from '@/hooks/shared/useIsShortScreen';
import type { OrderMode } from '@/lib/catalog/types';

const MODES: OrderMode[] = ['pickup', 'drive', 'delivery'];

interface OrderModePickerProps {
  value: OrderMode;
  onChange: (mode: OrderMode) => void;
}

export default function OrderModePicker({ value, onChange }: OrderModePickerProps) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const artworkHeight = useIsShortScreen() ? 44 : 74;
  return (
    <View role="radiogroup" aria-label={t('catalog.setup.title')} className="flex-row gap-2.5">
      {MODES.map((mode) => {
        const isSelected = mode === value;
        return (
          <SurfaceCard
            key={mode}
            role="radio"
            isSelected={isSelected}
            isPadded={false}
            onPress={() => onChange(mode)}
            className="flex-1 items-center gap-0.5 px-1 pb-3.5 pt-3"
            style={isSelected && { backgroundColor: colors.primarySoft }}
          >
            <Artwork name={mode} width="92%" height={artworkHeight} />
            <AppText
              variant="buttonSmall"
              color={isSelected ? 'onPrimarySoft' : 'text'}
              maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
              className="text-center"
            >
              {t(`orders.mode.${mode}`)}
            </AppText>
          </SurfaceCard>
        );
      })}
    </View>
  );
}
