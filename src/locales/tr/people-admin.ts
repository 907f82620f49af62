import type {peopleAdmin as english} from '../en/people-admin';

export const peopleAdmin: typeof english = {
  screens: {},
};
