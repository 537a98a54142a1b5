import { createSlice } from '@reduxjs/toolkit';

const PERMISSION_NAMES = ['camera', 'location', 'notifications'];

const deviceSlice = createSlice({
  name: 'device',
  initialState: { permissions: {}, position: null },
  reducers: {
    permissionReceived(state, { payload: { name, status } }) {
      // Android reports a blocked permission as 'denied' when it is checked instead of requested.
      if (state.permissions[name] !== 'blocked' || status !== 'denied') {
        state.permissions[name] = status;
      }
    },
    positionReceived(state, { payload: position }) {
      state.position = position;
    },
  },
});

const { permissionReceived, positionReceived } = deviceSlice.actions;
export default deviceSlice.reducer;

/** Returns 'granted', 'denied' (can be requested), 'blocked', 'unavailable', or undefined before the first check. */
export const selectPermission = (state, name) => state.device.permissions[name];
export const selectPosition = state => state.device.position;

/** Without permission or a fix the position is null, which hides distances instead of showing stale ones. */
export const refreshPosition =
  () =>
  async (dispatch, getState, { platform }) => {
    const isGranted = selectPermission(getState(), 'location') === 'granted';
    const position = isGranted
      ? await platform.location.getCurrentPosition().catch(() => null)
      : null;
    dispatch(positionReceived(position));
  };

export const refreshPermissions =
  () =>
  async (dispatch, getState, { platform }) => {
    for (const name of PERMISSION_NAMES) {
      const status = await platform.permissions.checkPermission(name);
      dispatch(permissionReceived({ name, status }));
    }
  };

/** Shows the system's prompt if it still can, and resolves with the resulting status. */
export const requestPermission =
  name =>
  async (dispatch, getState, { platform }) => {
    const status = await platform.permissions.requestPermission(name);
    dispatch(permissionReceived({ name, status }));
    return status;
  };
