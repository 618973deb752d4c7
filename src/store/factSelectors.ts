import { FACTS } from '../api/facts';
import type { Fact } from '../types/fact';

export function getFacts(): readonly Fact[] {
  return FACTS;
}
