import app from '../../app.json';
import type {ServerAddress} from './server-address.types';
import {deviceStorage} from './storage';

const builtIn = String(app.server_url ?? '').replace(/\/+$/, '');

export const serverAddress: ServerAddress = {
  get: () => builtIn || deviceStorage.get('server-address'),
  set: address => deviceStorage.set('server-address', address),
  fixed: builtIn !== '',
};
