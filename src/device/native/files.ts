import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from 'react-native-fs';
import type {Files} from '../Device';
import {toPath, toUri} from './fileUris';

const FOLDER = `${DocumentDirectoryPath}/kept`;

function pathOf(name: string): string {
  return `${FOLDER}/${name}`;
}

export function isKept(uri: string): boolean {
  return toPath(uri).startsWith(`${FOLDER}/`);
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: Files = {
  async keep(temporaryUri, name) {
    // Android's manifest turns backups off for the whole app.
    await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
    // iOS refuses to move a file onto another.
    await deleteIfPresent(pathOf(name));
    await moveFile(toPath(temporaryUri), pathOf(name));
  },
  discard: temporaryUri => deleteIfPresent(toPath(temporaryUri)),
  uriOf: name => toUri(pathOf(name)),
  exists: name => exists(pathOf(name)),
  remove: name => deleteIfPresent(pathOf(name)),
  async appendPhoto(form, field, name) {
    form.append(field, {uri: toUri(pathOf(name)), name, type: 'image/jpeg'});
  },
};
