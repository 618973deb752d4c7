import { createContext } from 'react';
import { useRequiredContext } from '../../component/hooks/useRequiredContext';
import type { AppDependencies } from '../../types/dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
