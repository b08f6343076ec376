import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow, SurfaceCard } from '@/components/shared';
import { useLevelBenefits } from '@/hooks/account/useMembership';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';

import BenefitList from './BenefitList';
import LevelPanel from './LevelPanel';

export default function MembershipCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { level } = useCurrentUser();
  const benefits = useLevelBenefits().data?.filter((benefit) => benefit.level === level) ?? [];

  return (
    <SurfaceCard isPadded={false}>
      <LevelPanel className="rounded-t-card" />
      <View className="px-4">
        {benefits.length > 0 && (
          <>
            <View className="gap-2 py-3.5">
              <BenefitList benefits={benefits} />
            </View>
            <Divider />
          </>
        )}
        <ListRow
          title={t('account.myPage.membership')}
          onPress={() => navigation.navigate('Membership')}
        />
      </View>
    </SurfaceCard>
  );
}
