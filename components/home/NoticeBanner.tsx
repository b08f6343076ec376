import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Carousel, FeaturePanel } from '@/components/shared';
import { DURATIONS } from '@/constants/motion';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import { useIsScreenVisible } from '@/hooks/shared/useOverlayQueue';
import type { HomeOverview } from '@/lib/api/home';

/** A notice has no picture, so the pages take these in turn. */
const PAGE_ARTWORK = ['yujaTea', 'einspanner', 'yakgwaCookie', 'latte'] as const;

export default function NoticeBanner({ notices }: { notices: HomeOverview['featuredNotices'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const isVisible = useIsScreenVisible();
  if (notices.length === 0) return null;
  return (
    <View className="mt-2.5">
      <Carousel autoAdvanceMs={isVisible ? DURATIONS.bannerInterval : undefined}>
        {notices.map((notice, index) => (
          <FeaturePanel
            key={notice.id}
            artwork={PAGE_ARTWORK[index % PAGE_ARTWORK.length]}
            className="min-h-[204px] grow"
          >
            <AppText
              variant="overline"
              color="featureLabel"
              maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            >
              {t('home.banner.overline')}
            </AppText>
            <AppText
              variant={isNarrowScreen ? 'heading3' : 'heading2'}
              color="white"
              numberOfLines={3}
              maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
              className="w-[47%]"
            >
              {getLocalizedText(notice, 'title')}
            </AppText>
            <View className="items-start">
              <Button
                label={t('home.banner.open')}
                accessibilityLabel={`${getLocalizedText(notice, 'title')}, ${t('home.banner.open')}`}
                variant="white"
                size="small"
                trailingIcon="arrow-right"
                onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
              />
            </View>
          </FeaturePanel>
        ))}
      </Carousel>
    </View>
  );
}
