import type { Fact } from '../types/fact';
import facts from './data/facts.json';

// TypeScript widens the string literals of imported JSON, so `topic` needs an assertion.
export const FACTS = facts as readonly Fact[];
