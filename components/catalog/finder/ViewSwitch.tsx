import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BottomFade, Icon, ScalePressable } from '@/components/shared';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';

const VIEWS = ['list', 'map'] as const;

/** The switch's height with the gap above it. */
export const VIEW_SWITCH_CLEARANCE = 62;

type FinderView = (typeof VIEWS)[number];

interface ViewSwitchProps {
  value: FinderView;
  onChange: (view: FinderView) => void;
}

/** Floats at the bottom centre of the screen. */
export default function ViewSwitch({ value, onChange }: ViewSwitchProps) {
  const { t } = useTranslation();
  const bottom = useBottomOffset();
  const shadowStyle = useShadowStyle('floating');
  return (
    <>
      {value === 'list' && <BottomFade height={bottom + VIEW_SWITCH_CLEARANCE} />}
      <View
        role="tablist"
        className="absolute flex-row self-center rounded-full bg-surface p-1"
        style={[shadowStyle, { bottom }]}
      >
        {VIEWS.map((view) => {
          const isSelected = view === value;
          const color = isSelected ? 'onPrimary' : 'textMuted';
          return (
            <ScalePressable
              key={view}
              role="tab"
              aria-label={t(`catalog.finder.${view}`)}
              aria-selected={isSelected}
              haptic="selection"
              onPress={() => onChange(view)}
              className={`min-h-11 flex-row items-center gap-1.5 rounded-full px-4 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
            >
              <Icon name={view} size={16} color={color} />
              <AppText
                variant="buttonSmall"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                color={color}
              >
                {t(`catalog.finder.${view}`)}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </>
  );
}
