import type {ServerAddress} from './server-address.types';

export const serverAddress: ServerAddress = {
  get: () => window.location.origin,
  set: () => undefined,
  fixed: true,
};
