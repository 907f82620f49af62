import type {overtime as english} from '../en/overtime';

export const overtime: typeof english = {
  screens: {},
};
