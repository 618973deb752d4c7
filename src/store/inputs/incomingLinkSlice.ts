import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A link that the system has delivered, until the navigator is ready to show it. */
export const incomingLinkSlice = createSlice({
  name: 'incomingLink',
  initialState: null as string | null,
  reducers: {
    linkReceived: (_, { payload: link }: PayloadAction<string>) => link,
    linkOpened: () => null,
  },
  selectors: {
    selectIncomingLink: state => state,
  },
});

export const { linkReceived, linkOpened } = incomingLinkSlice.actions;
export const { selectIncomingLink } = incomingLinkSlice.selectors;
