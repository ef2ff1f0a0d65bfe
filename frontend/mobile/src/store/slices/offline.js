import { createSlice } from '@reduxjs/toolkit';

/** What the modules in `offline/` have stored, mirrored for the screens. */
export const offlineSlice = createSlice({
  name: 'offline',
  initialState: { cache: {}, drafts: {}, outboxItems: [], sendingItemId: null },
  reducers: {
    cacheChanged: (state, { payload }) => ({ ...state, cache: payload }),
    draftsChanged: (state, { payload }) => ({ ...state, drafts: payload }),
    outboxChanged: (state, { payload }) => ({ ...state, outboxItems: payload }),
    sendingItemChanged: (state, { payload }) => ({
      ...state,
      sendingItemId: payload,
    }),
  },
  selectors: {
    selectCache: state => state.cache,
    selectDrafts: state => state.drafts,
    selectOutboxItems: state => state.outboxItems,
    selectSendingItemId: state => state.sendingItemId,
  },
});

export const {
  cacheChanged,
  draftsChanged,
  outboxChanged,
  sendingItemChanged,
} = offlineSlice.actions;
export const {
  selectCache,
  selectDrafts,
  selectOutboxItems,
  selectSendingItemId,
} = offlineSlice.selectors;
