import {createRequire} from 'node:module';
import path from 'node:path';

// By name, because the sources and the built server lie at different depths.
const manifestName = 'hr-task-approval/package.json';
const load = createRequire(import.meta.url);

export const packageRoot = path.dirname(load.resolve(manifestName));

export const {version} = load(manifestName) as {version: string};
