/** The main result of each formula whose outputs were fixed in version 1. */
const VERSION_1_UNKNOWNS: Record<string, string> = {
  prism: 'exitDeg',
  slab: 'lateralShift',
  fibre: 'acceptanceDeg',
};

export function migrateVersion1Calculation(
  record: Record<string, unknown>,
): Record<string, unknown> {
  if (record.solveFor === 'thetaC') {
    return { ...record, solveFor: 'criticalAngleDeg' };
  }
  return { ...record, solveFor: record.solveFor ?? VERSION_1_UNKNOWNS[String(record.formulaId)] };
}
