import { createSlice } from '@reduxjs/toolkit';
import { createPushToken, deletePushToken } from '../api/push';
import { selectPermission } from './device';
import { selectIsTechnician, signedOut } from './session';
import { selectIsPushEnabled } from './settings';

// isRegistered is null while the gateway's state is unknown: at start-up and during a change.
const initialState = { isRegistered: null };

const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    registrationChanged: (state, { payload: isRegistered }) => ({
      isRegistered,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

const { registrationChanged } = pushSlice.actions;
export default pushSlice.reducer;

export const selectShouldReceivePush = state =>
  selectIsTechnician(state) &&
  selectIsPushEnabled(state) &&
  selectPermission(state, 'notifications') === 'granted';

export const selectIsRegistrationStale = state =>
  selectIsTechnician(state) &&
  selectPermission(state, 'notifications') !== undefined &&
  state.push.isRegistered !== selectShouldReceivePush(state);

/** Starts or stops the push gateway to match the user's setting and permission. */
export const updatePushRegistration =
  () =>
  async (dispatch, getState, { client, platform }) => {
    const shouldReceivePush = selectShouldReceivePush(getState());
    dispatch(registrationChanged(null));
    if (shouldReceivePush) {
      await platform.pushGateway.register(await createPushToken(client));
    } else {
      await platform.pushGateway.unregister();
      await deletePushToken(client);
    }
    dispatch(registrationChanged(shouldReceivePush));
  };
