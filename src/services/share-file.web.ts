import {contentOf, localFiles} from './local-file.web';
import type {FileSharing} from './share-file.types';

// Safari reads the address some time after the click.
const downloadGraceMs = 10_000;

export const fileSharing: FileSharing = {
  canShare: ({name, mime}) =>
    'canShare' in navigator &&
    navigator.canShare({files: [new File([], name, {type: mime})]}),

  async share(file) {
    const content = await contentOf(file);
    try {
      await navigator.share({
        files: [new File([content], file.name, {type: file.mime})],
      });
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'AbortError')) {
        throw error;
      }
    }
  },

  async save(file) {
    const {uri, release} = await localFiles.display(file);
    const link = document.createElement('a');
    link.href = uri;
    link.download = file.name;
    link.click();
    setTimeout(release, downloadGraceMs);
  },
};
