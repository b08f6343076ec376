import { useState } from 'react';

import { useSearchText } from '@/hooks/admin/useSearchText';

/** The search text and the archive switch of an editor's list. */
export function useRecordFilter() {
  const { query, searchBoxProps } = useSearchText();
  const [isArchived, setIsArchived] = useState(false);
  return { filter: { query, isArchived }, searchBoxProps, setIsArchived };
}

export type RecordFilterState = ReturnType<typeof useRecordFilter>;
