import { FACTS } from '../api/facts';
import type { Fact } from '../types/fact';

export function selectFacts(): readonly Fact[] {
  return FACTS;
}
