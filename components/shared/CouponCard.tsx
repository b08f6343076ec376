import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { COUPON_SOURCE_STYLES } from '@/constants/tones';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { formatNumber } from '@/lib/format';

import AppText from './AppText';
import Artwork from './Artwork';
import GradientView from './GradientView';
import Icon from './Icon';
import SurfaceCard from './SurfaceCard';
import Tag from './Tag';

const DASH_COUNT = 10;

interface CouponCardProps {
  kind: 'free_drink' | 'amount_off';
  value: number;
  source: keyof typeof COUPON_SOURCE_STYLES;
  title: string;
  description: string;
  /** At the top right: the day count, a status tag or a check. */
  status?: ReactNode;
  actionLabel?: string;
  isInactive?: boolean;
  onPress?: () => void;
}

function StubContent({ kind, value, color, isInactive }: CouponCardProps & { color: ColorToken }) {
  const { t } = useTranslation();
  if (kind === 'free_drink')
    return <Artwork name="latte" width={94} style={{ opacity: isInactive ? 0.4 : 1 }} />;
  const amount = t('common.wonPrefix') + formatNumber(value);
  return (
    <>
      <AppText
        variant={amount.length > 6 ? 'heading2' : 'numeralSm'}
        color={color}
        allowFontScaling={false}
      >
        {amount}
      </AppText>
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
        {t('common.coupon.amountOff')}
      </AppText>
    </>
  );
}

function CouponStub(props: CouponCardProps) {
  const { gradient, color } = COUPON_SOURCE_STYLES[props.source];
  return (
    <View className="w-[108px] items-center justify-center rounded-l-card bg-surface-muted">
      {!props.isInactive && (
        <GradientView gradient={gradient} className="absolute inset-0 rounded-l-card" />
      )}
      <StubContent {...props} color={props.isInactive ? 'textMuted' : color} />
      <View className="absolute -bottom-px -right-[9px] -top-px items-center justify-between">
        <View className="h-2.5 w-[18px] rounded-b-full bg-canvas" />
        {Array.from({ length: DASH_COUNT }, (_, index) => (
          <View key={index} className="h-[5px] w-[3px] rounded-full bg-surface" />
        ))}
        <View className="h-2.5 w-[18px] rounded-t-full bg-canvas" />
      </View>
    </View>
  );
}

export default function CouponCard(props: CouponCardProps) {
  const { t } = useTranslation();
  const { source, title, description, status, actionLabel, isInactive = false, onPress } = props;
  return (
    <SurfaceCard isPadded={false} onPress={onPress} className="min-h-[124px] flex-row">
      <CouponStub {...props} />
      <View className="flex-1 justify-center gap-0.5 py-3 pl-5 pr-4">
        <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Tag
            label={t(`common.coupon.source.${source}`)}
            tone={isInactive ? 'neutral' : COUPON_SOURCE_STYLES[source].tone}
            className="shrink"
          />
          {status}
        </View>
        <AppText variant="heading3" color={isInactive ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {description}
        </AppText>
        {actionLabel ? (
          <View className="mt-1 flex-row items-center gap-0.5">
            <AppText variant="bodySmallStrong" color="primary">
              {actionLabel}
            </AppText>
            <Icon name="chevron-right" size={14} color="primary" />
          </View>
        ) : null}
      </View>
    </SurfaceCard>
  );
}
