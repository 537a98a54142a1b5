import { commitRecords } from './records';

export const selectIsPushEnabled = state =>
  state.records.settings.isPushEnabled ?? true;

export const selectIsPromptAnswered = (state, permissionName) =>
  state.records.settings[`${permissionName}PromptAnswered`] ?? false;

export const setPushEnabled = isPushEnabled =>
  commitRecords(() => ({ settings: { isPushEnabled } }));

export const markPromptAnswered = permissionName =>
  commitRecords(() => ({
    settings: { [`${permissionName}PromptAnswered`]: true },
  }));
