import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isRestored: false,
    user: null,
    // `{ unsentCount, wasExpired }` of the latest sign-out; null on a fresh install.
    lastSignOut: null,
  },
  reducers: {
    signedIn: (state, { payload: { user } }) => ({
      isRestored: true,
      user,
      lastSignOut: null,
    }),
    signedOut: (state, { payload: lastSignOut }) => ({
      isRestored: true,
      user: null,
      lastSignOut,
    }),
    userUpdated(state, { payload: user }) {
      state.user = user;
    },
  },
});

export const { signedIn, signedOut, userUpdated } = sessionSlice.actions;
export default sessionSlice.reducer;

export const selectIsRestored = state => state.session.isRestored;
export const selectUser = state => state.session.user;
export const selectIsTechnician = state =>
  selectUser(state)?.role === 'technician';
export const selectLastSignOut = state => state.session.lastSignOut;
