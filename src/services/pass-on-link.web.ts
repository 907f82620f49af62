import type {PassOnLink} from './pass-on-link.types';

export const passOnLink: PassOnLink = async url => {
  await navigator.clipboard.writeText(url);
  return 'copied';
};
