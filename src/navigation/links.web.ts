import type {LinkSource} from './links.types';

/** The address bar keeps a link until the navigator reads it. */
export const linkSource: LinkSource = {prefixes: []};
