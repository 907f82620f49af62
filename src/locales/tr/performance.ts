import type {performance as english} from '../en/performance';

export const performance: typeof english = {
  screens: {},
};
