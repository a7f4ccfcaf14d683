import type { TimedRecordType } from '@catkin/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { useTextContext } from '../../hooks/use-text-context';
import { searchDiary, type SearchResult } from '../../services/search-service';

const PAGE_SIZE = 50;

interface SearchFilter {
  text: string;
  type?: TimedRecordType;
}

interface DiarySearch extends SearchFilter {
  hasText: boolean;
  query: UseQueryResult<SearchResult>;
  /** Returns to the first page. */
  updateFilter: (changes: Partial<SearchFilter>) => void;
  loadNextPage: () => void;
}

export function useDiarySearch(): DiarySearch {
  const { catalog, formatter } = useTextContext();
  const [filter, setFilter] = useState<SearchFilter>({ text: '' });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const hasText = filter.text.trim() !== '';
  const request = { ...filter, limit, language: formatter.language };
  const query = useDiaryQuery(['search', request], (dependencies) => searchDiary(dependencies, catalog, request), {
    enabled: hasText,
    placeholderData: keepPreviousData,
  });

  return {
    ...filter,
    hasText,
    query,
    updateFilter(changes) {
      setFilter({ ...filter, ...changes });
      setLimit(PAGE_SIZE);
    },
    loadNextPage() {
      if (query.data?.hasMore && !query.isPlaceholderData) setLimit(limit + PAGE_SIZE);
    },
  };
}
