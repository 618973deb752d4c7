import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { nullableStringSchema } from '../../utils/forms/valueSchemas';
import { practicalDeleted, practicalSaved } from '../records/practicalsSlice';

export const currentPracticalStateSchema = v.object({ id: nullableStringSchema });

/** The practical that its screen shows. An `id` that no record has is a new, empty practical. */
export const currentPracticalSlice = createSlice({
  name: 'currentPractical',
  initialState: v.parse(currentPracticalStateSchema, {}),
  reducers: {
    practicalOpened: (_, { payload: id }: PayloadAction<string>) => ({ id }),
  },
  extraReducers: builder =>
    builder
      .addCase(practicalSaved, (state, { payload }) => {
        state.id = payload.id;
      })
      .addCase(practicalDeleted, (state, { payload: id }) =>
        id === state.id ? { id: null } : state,
      ),
  selectors: {
    selectCurrentPracticalId: state => state.id,
  },
});

export const { practicalOpened } = currentPracticalSlice.actions;
export const { selectCurrentPracticalId } = currentPracticalSlice.selectors;
