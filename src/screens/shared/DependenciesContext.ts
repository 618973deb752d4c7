import { createContext, useContext } from 'react';
import type { AppDependencies } from '../../types/dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies requires a DependenciesContext ancestor');
  }
  return dependencies;
}
