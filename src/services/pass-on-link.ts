import {Share} from 'react-native';
import type {PassOnLink} from './pass-on-link.types';

export const passOnLink: PassOnLink = async url => {
  await Share.share({message: url});
  return 'shared';
};
