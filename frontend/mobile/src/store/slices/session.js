import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isLoaded: false, staff: null, wasRevoked: false },
  reducers: {
    sessionChanged: (_state, { payload }) => ({ ...payload, isLoaded: true }),
  },
  selectors: {
    selectSession: state => state,
    selectStaff: state => state.staff,
    selectRole: state => state.staff?.role,
    selectIsSupervisor: state => state.staff?.role === 'supervisor',
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const { selectSession, selectStaff, selectRole, selectIsSupervisor } =
  sessionSlice.selectors;
