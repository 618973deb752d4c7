import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useAppSelector } from '../../store/hooks';
import { selectSearchIndex } from '../../store/materialSelectors';
import type { Material, MaterialCategory } from '../../types/material';
import {
  searchMaterials,
  type MaterialQuery,
  type SortOrder,
} from '../../utils/materials/searchMaterials';

const NEXT_SEARCH_ORDER: Record<SortOrder, SortOrder> = {
  relevance: 'name',
  name: 'refractiveIndex',
  refractiveIndex: 'relevance',
};

export interface MaterialSearch extends MaterialQuery {
  hasText: boolean;
  results: Material[];
  changeText(text: string): void;
  changeCategory(category: MaterialCategory | null): void;
  cycleSortOrder(): void;
  clearSearch(): void;
}

/** A search starts with the best match, and clearing it restores the order of the whole list. */
export function useMaterialSearch(): MaterialSearch {
  const [text, setText] = useState('');
  const [category, changeCategory] = useState<MaterialCategory | null>(null);
  const [listOrder, setListOrder] = useState<SortOrder>('name');
  const [searchOrder, setSearchOrder] = useState<SortOrder>('relevance');
  const hasText = text.trim() !== '';
  const sortOrder = hasText ? searchOrder : listOrder;
  // Many keystrokes leave the results as they were. These then keep their identity.
  const results = useAppSelector(
    state => searchMaterials(selectSearchIndex(state), { text, category, sortOrder }),
    shallowEqual,
  );

  const changeText = useLatestCallback((newText: string) => {
    if (!hasText) {
      setSearchOrder('relevance');
    }
    setText(newText);
  });

  const cycleSortOrder = useLatestCallback(() => {
    if (hasText) {
      setSearchOrder(NEXT_SEARCH_ORDER[searchOrder]);
    } else {
      setListOrder(listOrder === 'name' ? 'refractiveIndex' : 'name');
    }
  });

  const clearSearch = useLatestCallback(() => {
    setText('');
    changeCategory(null);
  });

  return {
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
