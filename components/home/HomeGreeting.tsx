import { useTranslation } from 'react-i18next';

import { AppText, TextSpan } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';

/** Three keys in place of `<Trans>`, which would parse a nickname such as "<b>" as markup. */
export default function HomeGreeting() {
  const { t } = useTranslation();
  const { nickname } = useCurrentUser();
  return (
    <AppText variant="heading2" role="heading" className="-mt-1">
      {t('home.greeting.start', { nickname })}
      <TextSpan color="primary">{t('home.greeting.highlight')}</TextSpan>
      {t('home.greeting.end', { nickname })}
    </AppText>
  );
}
