import type {vehicles as english} from '../en/vehicles';

export const vehicles: typeof english = {
  screens: {},
};
