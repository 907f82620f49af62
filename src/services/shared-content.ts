import {
  DocumentDirectoryPath,
  pathForGroup,
  readdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {AppState, Linking, Platform} from 'react-native';
import * as z from 'zod';
import appSettings from '../../app.json';
import {adoptFile} from './local-file';
import type {SharedContent, ShareInbox} from './shared-content.types';

// ShareActivity.kt and ShareInbox.swift write a folder for each share: this
// description as share.json, and the files as 0, 1, 2… The link that then opens
// the app carries nothing, so forging it gains nothing.
const description = z.object({
  text: z.string(),
  files: z.array(z.object({name: z.string(), mime: z.string()})),
});

async function inboxPath(): Promise<string> {
  const container =
    Platform.OS === 'ios'
      ? await pathForGroup(appSettings.ios_app_group)
      : DocumentDirectoryPath;
  return `${container}/shares`;
}

/** Oldest first, since an id starts with the time. */
async function waitingIds(): Promise<string[]> {
  // The folder does not exist before the first share.
  const ids = await inboxPath()
    .then(readdir)
    .catch(() => []);
  return ids.sort();
}

async function readShare(folder: string): Promise<SharedContent> {
  const json = await readFile(`${folder}/share.json`);
  const {text, files} = description.parse(JSON.parse(json));
  const adopted = files.map((label, index) =>
    adoptFile(`file://${folder}/${index}`, label),
  );
  return {text, files: await Promise.all(adopted)};
}

const taken = new Set<string>();

export const shareInbox: ShareInbox = {
  watch(onShare) {
    const announced = new Set<string>();
    let watching = true;
    const look = async (): Promise<void> => {
      for (const id of await waitingIds()) {
        if (watching && !announced.has(id)) {
          announced.add(id);
          onShare(id);
        }
      }
    };
    const subscriptions = [
      Linking.addEventListener('url', look),
      AppState.addEventListener('change', look),
    ];
    void look();
    return () => {
      watching = false;
      subscriptions.forEach(subscription => subscription.remove());
    };
  },

  async take(id) {
    // An id can arrive in a link, so it becomes a path only if it is listed.
    if (!(await waitingIds()).includes(id) || taken.has(id)) {
      return undefined;
    }
    taken.add(id);
    const folder = `${await inboxPath()}/${id}`;
    // A damaged share goes too, or it would open the form at every launch.
    return readShare(folder).finally(() => unlink(folder));
  },
};
