import type { Practical, Reading } from '../../src/types/practical';
import { DEFAULT_METHOD } from '../../src/utils/practical/practicals';

/** Creates readings from pairs such as "30:19 45:28". */
export function createReadings(pairsText: string): Reading[] {
  return pairsText.split(' ').map(pair => {
    const [incidenceText = '', refractionText = ''] = pair.split(':');
    return { incidenceText, refractionText, isExcluded: false };
  });
}

// Three tables from students' published reports.
export const SCATTERED_READINGS = createReadings(
  '36:23.4 35:20.6 52:31.4 41:24.2 57:32 13:7.2 46:29.8',
);
export const PRECISE_READINGS = createReadings('2:1.3 15:10 23.6:16 49.5:31 72.5:41.5');
export const READINGS_WITH_OUTLIER = createReadings('30:20 45:29 75:41 60:36 30:42');

export function createTestPractical(overrides?: Partial<Practical>): Practical {
  return {
    id: 'glass-block',
    createdAt: '2027-01-08T10:15:00.000Z',
    name: 'My glass block',
    method: DEFAULT_METHOD,
    readings: SCATTERED_READINGS,
    referenceMedium: null,
    ...overrides,
  };
}
