import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useDebouncedValue } from '../../../component/hooks/useDebouncedValue';
import { useAppSelector } from '../../../store/hooks';
import { selectSearchIndex } from '../../../store/materialSelectors';
import { selectCustomMaterials } from '../../../store/records/customMaterialsSlice';
import type { Material, MaterialCategory } from '../../../types/material';
import {
  searchMaterials,
  type MaterialQuery,
  type SortOrder,
} from '../../../utils/materials/searchMaterials';

/**
 * Two frames. The field is drawn before the list, and keystrokes that queue up behind a slow render
 * share one search. `useDeferredValue` is unsafe here: FlashList mutates its layout during render.
 */
const SEARCH_DELAY_MS = 32;

const NEXT_SEARCH_ORDER: Record<SortOrder, SortOrder> = {
  relevance: 'name',
  name: 'refractiveIndex',
  refractiveIndex: 'relevance',
};

export interface MaterialSearch extends MaterialQuery {
  /** The content of the field. `text` follows it after `SEARCH_DELAY_MS`. */
  typedText: string;
  hasText: boolean;
  results: Material[];
  changeText(text: string): void;
  changeCategory(category: MaterialCategory | null): void;
  cycleSortOrder(): void;
  clearSearch(): void;
}

/** Many keystrokes leave the results as they were. These then keep their identity. */
function useSearchResults({ text, category, sortOrder }: MaterialQuery): Material[] {
  const selectResults = useMemo(
    () =>
      createSelector([selectSearchIndex], searchIndex =>
        searchMaterials(searchIndex, { text, category, sortOrder }),
      ),
    [text, category, sortOrder],
  );
  return useAppSelector(selectResults, shallowEqual);
}

/** A search starts with the best match, and clearing it restores the order of the whole list. */
export function useMaterialSearch(): MaterialSearch {
  const [typedText, setTypedText] = useState('');
  const debouncedText = useDebouncedValue(typedText, SEARCH_DELAY_MS);
  const text = typedText === '' ? '' : debouncedText;
  const [category, changeCategory] = useState<MaterialCategory | null>(null);
  const [listOrder, setListOrder] = useState<SortOrder>('name');
  const [searchOrder, setSearchOrder] = useState<SortOrder>('relevance');
  const hasText = text.trim() !== '';
  const sortOrder = hasText ? searchOrder : listOrder;
  const results = useSearchResults({ text, category, sortOrder });

  const customCount = useAppSelector(state => selectCustomMaterials(state).length);
  const [previousCustomCount, setPreviousCustomCount] = useState(customCount);
  if (customCount !== previousCustomCount) {
    setPreviousCustomCount(customCount);
  }
  if (customCount > previousCustomCount) {
    // The list shows the material that the user has just added.
    setTypedText('');
    changeCategory('Custom');
  }

  const changeText = useLatestCallback((newText: string) => {
    if (!hasText) {
      setSearchOrder('relevance');
    }
    setTypedText(newText);
  });

  const cycleSortOrder = useLatestCallback(() => {
    if (hasText) {
      setSearchOrder(NEXT_SEARCH_ORDER[searchOrder]);
    } else {
      setListOrder(listOrder === 'name' ? 'refractiveIndex' : 'name');
    }
  });

  const clearSearch = useLatestCallback(() => {
    setTypedText('');
    changeCategory(null);
  });

  return {
    typedText,
    text,
    category,
    sortOrder,
    hasText,
    results,
    changeText,
    changeCategory,
    cycleSortOrder,
    clearSearch,
  };
}
