import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export interface Versions {
  version: string;
  /** The stores' build number, the same on both platforms. */
  build: string;
}

interface Place {
  file: string;
  holds: keyof Versions;
  pattern: RegExp;
}

const gradle = 'android/app/build.gradle';
const xcode = 'ios/HrTaskApproval.xcodeproj/project.pbxproj';
const ownVersion = /(?<="name": "hr-task-approval",\s+"version": ")[^"]+/g;

const places: Place[] = [
  {file: 'package.json', holds: 'version', pattern: ownVersion},
  {file: 'package-lock.json', holds: 'version', pattern: ownVersion},
  {file: gradle, holds: 'version', pattern: /(?<=versionName ")[^"]+/g},
  {file: gradle, holds: 'build', pattern: /(?<=versionCode )\d+/g},
  {file: xcode, holds: 'version', pattern: /(?<=MARKETING_VERSION = )[^;]+/g},
  {file: xcode, holds: 'build', pattern: /(?<=CURRENT_PROJECT_VERSION = )\d+/g},
];

export const versionedFiles = [...new Set(places.map(({file}) => file))];

/** Throws unless every file states the same version and build number. */
export function readVersions(folder: string): Versions {
  const agreed = {version: '', build: ''};
  for (const {file, holds, pattern} of places) {
    const found = readFileSync(join(folder, file), 'utf8').match(pattern);
    if (!found) {
      throw new Error(`${file} states no ${holds}.`);
    }
    agreed[holds] ||= found[0];
    const other = found.find(value => value !== agreed[holds]);
    if (other !== undefined) {
      throw new Error(
        `${file} has ${holds} ${other}, but elsewhere it is ${agreed[holds]}.`,
      );
    }
  }
  return agreed;
}

export function withVersions(
  file: string,
  text: string,
  next: Versions,
): string {
  return places
    .filter(place => place.file === file)
    .reduce(
      (result, {holds, pattern}) => result.replace(pattern, next[holds]),
      text,
    );
}
