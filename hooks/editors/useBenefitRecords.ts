import type { MutationMeta } from '@tanstack/react-query';

import { useLevelBenefits } from '@/hooks/account/useMembership';
import { useApi } from '@/hooks/app/useApi';
import type { LevelBenefitRequest } from '@/lib/api/editors';
import { ApiRequestError } from '@/lib/api/errors';
import { createTextMatcher } from '@/lib/catalog/search';

import { useRecordMutation, useRecordQuery } from './recordQueries';

const META: MutationMeta = { topics: ['notice'] };

/** The server sends all benefits at once, so they are searched here. */
export function useBenefitSearch(query: string) {
  const { data, error, refetch } = useLevelBenefits();
  const isMatch = createTextMatcher(query);
  const benefits = data?.filter(({ level, text, textEn }) => isMatch(level, text, textEn));
  return { data: benefits, error, refetch };
}

export function useBenefitRecord(id: string | undefined) {
  const { account } = useApi();
  return useRecordQuery('levelBenefit', id, async (benefitId) => {
    const { items } = await account.listLevelBenefits();
    const benefit = items.find((candidate) => candidate.id === benefitId);
    if (benefit) return benefit;
    throw new ApiRequestError({ code: 'NOT_FOUND', message: `No benefit has id ${benefitId}.` });
  });
}

export function useBenefitMutations() {
  const { editors } = useApi();
  return {
    saveBenefit: useRecordMutation(
      ({ id, body }: { id?: string; body: LevelBenefitRequest }) =>
        id ? editors.updateBenefit(id, body) : editors.createBenefit(body),
      META,
    ),
    deleteBenefit: useRecordMutation(editors.deleteBenefit, META),
  };
}
