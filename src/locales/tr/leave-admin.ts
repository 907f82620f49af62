import type {leaveAdmin as english} from '../en/leave-admin';

export const leaveAdmin: typeof english = {
  screens: {},
};
