import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/shared';
import { useStartCouponEvent } from '@/hooks/admin/useCouponEvents';
import { useCouponEventText } from '@/hooks/admin/useCouponEventText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CouponEvent, Level } from '@/lib/api/admin';
import type { Schema } from '@/lib/api/types';
import type { NamedReference } from '@/types/navigation/admin';

import RequestDialog from '../RequestDialog';
import SummaryBox from '../SummaryBox';
import AudienceSize from './AudienceSize';

interface CouponEventDialogProps {
  isOpen: boolean;
  onClose: () => void;
  template: Schema<'CouponTemplate'>;
  audience: CouponEvent['audience'];
  level?: Level;
  member?: NamedReference;
}

export default function CouponEventDialog({
  template,
  audience,
  level,
  member,
  ...dialogProps
}: CouponEventDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useFormatters();
  const { describeAudience, describeBenefit } = useCouponEventText();
  const startEvent = useStartCouponEvent();
  return (
    <RequestDialog
      {...dialogProps}
      title={t('admin.events.question')}
      message={t('admin.events.message')}
      confirmLabel={t('admin.events.confirm')}
      successMessage={t('admin.events.started')}
      sendRequest={() =>
        startEvent.mutateAsync({ templateId: template.id, audience, level, userId: member?.id })
      }
      onSuccess={() => navigation.dispatch(StackActions.popTo('AdminCouponEventList'))}
    >
      <SummaryBox>
        <KeyValueRow label={t('admin.events.coupon')} value={getLocalizedText(template, 'name')} />
        <KeyValueRow label={t('admin.events.benefit')} value={describeBenefit(template)} />
        <KeyValueRow
          label={t('admin.events.audience')}
          value={describeAudience({
            audience,
            level: level ?? null,
            memberNickname: member?.name ?? null,
          })}
        />
      </SummaryBox>
      {audience !== 'member' && <AudienceSize level={level} />}
    </RequestDialog>
  );
}
