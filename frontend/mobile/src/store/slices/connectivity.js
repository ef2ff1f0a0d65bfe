import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    connectivityChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline, selectIsForeground } =
  connectivitySlice.selectors;
