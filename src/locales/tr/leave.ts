import type {leave as english} from '../en/leave';

export const leave: typeof english = {
  screens: {},
};
