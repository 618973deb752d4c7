import { useMemo, useState } from 'react';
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
}

/** A search starts with the best match, and clearing it restores the order of the whole list. */
export function useMaterialSearch(): MaterialSearch {
  const searchIndex = useAppSelector(selectSearchIndex);
  const [text, setText] = useState('');
  const [category, changeCategory] = useState<MaterialCategory | null>(null);
  const [listOrder, setListOrder] = useState<SortOrder>('name');
  const [searchOrder, setSearchOrder] = useState<SortOrder>('relevance');
  const hasText = text.trim() !== '';
  const sortOrder = hasText ? searchOrder : listOrder;
  const results = useMemo(
    () => searchMaterials(searchIndex, { text, category, sortOrder }),
    [searchIndex, text, category, sortOrder],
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

  return {
    text,
    category,
    sortOrder,
    hasText,
    results,
    changeText,
    changeCategory,
    cycleSortOrder,
  };
}
