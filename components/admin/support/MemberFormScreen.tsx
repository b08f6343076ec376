import type { ReactNode } from 'react';

import { RowGroup, Screen, ScreenHeader } from '@/components/shared';
import type { MemberDetail } from '@/lib/api/admin';

import MemberRow from './MemberRow';

interface MemberFormScreenProps {
  title: string;
  member: MemberDetail;
  footer: ReactNode;
  children: ReactNode;
}

/** A form that starts with the member it changes. */
export default function MemberFormScreen({
  title,
  member,
  footer,
  children,
}: MemberFormScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer} className="gap-5">
      <RowGroup>
        <MemberRow user={member.user} storeName={member.storeName} />
      </RowGroup>
      {children}
    </Screen>
  );
}
