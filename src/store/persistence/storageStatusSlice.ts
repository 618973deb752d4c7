import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CollectionName, StorageProblem, StorageProblems } from '../../types/records';
import { describeWriteFailure, isUnloaded } from '../../utils/records/storageProblems';

interface StorageStatus {
  isHydrated: boolean;
  problems: StorageProblems;
  /** The records, or the settings, whose last write failed. */
  unsavedIds: Partial<Record<CollectionName, string[]>>;
  isNoticeOpen: boolean;
  /** The collection of a failed write that the user has not been told about. */
  failedCollectionName: CollectionName | null;
  /** Increases with every `allKeysRemoved`. */
  resetCount: number;
}

type CollectionAction<Fields> = PayloadAction<{ name: CollectionName } & Fields>;

const NO_IDS: string[] = [];

const initialState: StorageStatus = {
  isHydrated: false,
  problems: {},
  unsavedIds: {},
  isNoticeOpen: false,
  failedCollectionName: null,
  resetCount: 0,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    collectionRead(state, { payload }: CollectionAction<{ problem: StorageProblem | null }>) {
      if (payload.problem !== null && payload.problem !== state.problems[payload.name]) {
        state.isNoticeOpen = true;
      }
      state.problems[payload.name] = payload.problem;
    },
    hydrationEnded(state) {
      state.isHydrated = true;
    },
    unsavedIdsChanged(state, { payload }: CollectionAction<{ ids: string[] }>) {
      state.unsavedIds[payload.name] = payload.ids;
    },
    writeFailed(state, { payload: name }: PayloadAction<CollectionName>) {
      state.failedCollectionName = name;
    },
    writeFailureShown(state) {
      state.failedCollectionName = null;
    },
    /** The root reducer also returns every other slice to its initial state. */
    allKeysRemoved(state) {
      state.problems = {};
      state.unsavedIds = {};
      state.resetCount += 1;
    },
    storageNoticeToggled(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isNoticeOpen = isOpen;
    },
  },
  selectors: {
    selectIsHydrated: state => state.isHydrated,
    selectStorageProblems: state => state.problems,
    selectFailureMessage: (state, operation: 'save' | 'delete', name: CollectionName) =>
      describeWriteFailure(operation, state.problems[name]),
    selectHasUnloadedData: state => Object.values(state.problems).some(isUnloaded),
    selectIsCollectionUnloaded: (state, name: CollectionName) => isUnloaded(state.problems[name]),
    selectUnsavedIds: (state, name: CollectionName) => state.unsavedIds[name] ?? NO_IDS,
    selectIsStorageNoticeOpen: state => state.isNoticeOpen,
    selectFailedCollectionName: state => state.failedCollectionName,
    selectResetCount: state => state.resetCount,
  },
});

export const {
  collectionRead,
  hydrationEnded,
  unsavedIdsChanged,
  writeFailed,
  writeFailureShown,
  allKeysRemoved,
  storageNoticeToggled,
} = storageStatusSlice.actions;
export const {
  selectIsHydrated,
  selectStorageProblems,
  selectFailureMessage,
  selectHasUnloadedData,
  selectIsCollectionUnloaded,
  selectUnsavedIds,
  selectIsStorageNoticeOpen,
  selectFailedCollectionName,
  selectResetCount,
} = storageStatusSlice.selectors;
