import { BUILT_IN_MATERIALS } from '../../api/builtInMaterials';
import type { SharedRecords } from '../../types/sharing';
import { planImport, type ImportPlan } from '../../utils/sharing/planImport';
import { listCollectionNames } from '../../utils/sharing/sharedRecords';
import type { PersistenceThunk } from '../persistence/persistenceThunks';
import { selectIsCollectionUnloaded } from '../persistence/storageStatusSlice';
import type { RootState } from '../rootReducer';
import { recordsImported } from './listActions';

/** Duplicates and limits can be checked only against collections that have loaded. */
export function selectCanImport(state: RootState, records: SharedRecords): boolean {
  return listCollectionNames(records).every(name => !selectIsCollectionUnloaded(state, name));
}

export function selectImportPlan(state: RootState, records: SharedRecords): ImportPlan {
  return planImport(records, state, new Set(BUILT_IN_MATERIALS.map(({ id }) => id)));
}

/** Resolves to whether every new record is stored. After a failure, a repeat adds the rest. */
export function importRecords(records: SharedRecords): PersistenceThunk<boolean> {
  return async (_dispatch, getState, persistence) => {
    if (!selectCanImport(getState(), records)) {
      return false;
    }
    const { newRecords } = selectImportPlan(getState(), records);
    for (const name of listCollectionNames(newRecords)) {
      const action = recordsImported({ name, records: newRecords[name] ?? [] });
      if (!(await persistence.commitAction(name, action))) {
        return false;
      }
    }
    return true;
  };
}
