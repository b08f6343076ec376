import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LabeledRowGroup, ListRow, Tag } from '@/components/shared';
import type { Dashboard } from '@/lib/api/admin';

const PAYOUT_ROWS = [
  { route: 'AdminCashOutList', icon: 'send', tone: 'primary', countName: 'pendingCashOutCount' },
  {
    route: 'AdminRefusedRefundList',
    icon: 'corner-up-left',
    tone: 'danger',
    countName: 'refusedRefundCount',
  },
] as const;

const SECTIONS = [
  {
    name: 'catalog',
    rows: [
      { route: 'AdminStoreList', icon: 'map-pin', tone: 'success', countName: 'storeCount' },
      { route: 'AdminMenuItemList', icon: 'coffee', tone: 'primary', countName: 'menuItemCount' },
      {
        route: 'AdminCouponTemplateList',
        icon: 'tag',
        tone: 'reward',
        countName: 'couponTemplateCount',
      },
      { route: 'AdminNoticeList', icon: 'volume-2', tone: 'secondary', countName: 'noticeCount' },
      {
        route: 'AdminLevelBenefits',
        icon: 'award',
        tone: 'reward',
        countName: 'levelBenefitCount',
      },
    ],
  },
  {
    name: 'members',
    rows: [
      { route: 'AdminMemberSearch', icon: 'search', tone: 'secondary', countName: undefined },
      { route: 'AdminCouponEventList', icon: 'gift', tone: 'reward', countName: undefined },
      ...PAYOUT_ROWS,
    ],
  },
  {
    name: 'operations',
    rows: [
      { route: 'AdminReports', icon: 'bar-chart-2', tone: 'primary', countName: undefined },
      { route: 'AdminEmployeeList', icon: 'users', tone: 'success', countName: 'employeeCount' },
      {
        route: 'AdminCardBatchList',
        icon: 'credit-card',
        tone: 'secondary',
        countName: 'unconfirmedBatchCount',
      },
      { route: 'AdminAuditLog', icon: 'file-text', tone: 'neutral', countName: undefined },
    ],
  },
] as const;

type MenuRow = (typeof SECTIONS)[number]['rows'][number];

interface AdminMenuProps {
  /** Undefined until the dashboard has loaded; the menu works without them. */
  counts?: Dashboard['counts'];
}

function AdminMenuRow({ row, counts }: AdminMenuProps & { row: MenuRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = row.countName && counts?.[row.countName];
  const countText =
    row.countName && count ? t(`admin.menu.counts.${row.countName}`, { total: count }) : undefined;
  const isWaiting = PAYOUT_ROWS.some(({ route }) => route === row.route);
  return (
    <ListRow
      title={t(`admin.menu.rows.${row.route}`)}
      icon={row.icon}
      tone={row.tone}
      value={isWaiting ? undefined : countText}
      trailing={isWaiting && countText && <Tag label={countText} tone="primarySolid" />}
      hasChevron
      onPress={() => navigation.navigate(row.route)}
    />
  );
}

export default function AdminMenu({ counts }: AdminMenuProps) {
  const { t } = useTranslation();
  return SECTIONS.map(({ name, rows }) => (
    <LabeledRowGroup key={name} label={t(`admin.menu.sections.${name}`)}>
      {rows.map((row) => (
        <AdminMenuRow key={row.route} row={row} counts={counts} />
      ))}
    </LabeledRowGroup>
  ));
}
