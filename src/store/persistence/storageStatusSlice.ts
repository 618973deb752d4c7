import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  CollectionName,
  StorageProblem,
  StorageProblems,
  StoredData,
} from '../../types/records';
import { isUnloaded } from '../../utils/records/storageProblems';

interface StorageStatus {
  isHydrated: boolean;
  problems: StorageProblems;
  isNoticeOpen: boolean;
  /** Increases whenever a change by the user is not stored. */
  writeFailureCount: number;
}

interface CollectionReadPayload {
  name: CollectionName;
  /** The root reducer makes this the state of the slice `name`. */
  data: StoredData[CollectionName];
  problem: StorageProblem | null;
}

const initialState: StorageStatus = {
  isHydrated: false,
  problems: {},
  isNoticeOpen: false,
  writeFailureCount: 0,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    collectionRead(state, { payload: { name, problem } }: PayloadAction<CollectionReadPayload>) {
      if (problem !== null && problem !== state.problems[name]) {
        state.isNoticeOpen = true;
      }
      state.problems[name] = problem;
    },
    hydrationEnded(state) {
      state.isHydrated = true;
    },
    writeFailed(state) {
      state.writeFailureCount += 1;
    },
    allKeysRemoved(state) {
      state.problems = {};
    },
    storageNoticeToggled(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isNoticeOpen = isOpen;
    },
  },
  selectors: {
    selectIsHydrated: state => state.isHydrated,
    selectStorageProblems: state => state.problems,
    selectHasUnloadedData: state => Object.values(state.problems).some(isUnloaded),
    selectIsCollectionUnloaded: (state, name: CollectionName) => isUnloaded(state.problems[name]),
    selectIsStorageNoticeOpen: state => state.isNoticeOpen,
    selectWriteFailureCount: state => state.writeFailureCount,
  },
});

export const { collectionRead, hydrationEnded, writeFailed, allKeysRemoved, storageNoticeToggled } =
  storageStatusSlice.actions;
export const {
  selectIsHydrated,
  selectStorageProblems,
  selectHasUnloadedData,
  selectIsCollectionUnloaded,
  selectIsStorageNoticeOpen,
  selectWriteFailureCount,
} = storageStatusSlice.selectors;
