import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  AppText,
  Button,
  type ButtonAction,
  InlineNotice,
  SurfaceCard,
} from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

import MemberRow from '../support/MemberRow';

interface PayoutCardProps {
  member: Schema<'User'>;
  amount: number;
  createdAt: string;
  actions: ButtonAction[];
  children: ReactNode;
}

/** Money owed to a member, with what an operator needs to send it. */
export default function PayoutCard({
  member,
  amount,
  createdAt,
  actions,
  children,
}: PayoutCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isOwnPayout = useCurrentUser().id === member.id;
  return (
    <SurfaceCard>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AmountText amount={amount} variant="numeralSm" />
        <AppText variant="bodySmall" color="textMuted">
          {formatDateTime(createdAt)}
        </AppText>
      </View>
      <MemberRow
        user={member}
        onPress={() => navigation.navigate('AdminMemberDetail', { userId: member.id })}
      />
      {children}
      {actions.length > 0 && isOwnPayout && (
        <InlineNotice message={t('admin.member.ownAccount')} className="mt-3" />
      )}
      {actions.length > 0 && !isOwnPayout && (
        <View className="mt-3 flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action.label} {...action} size="small" className="grow" />
          ))}
        </View>
      )}
    </SurfaceCard>
  );
}
