import {CachesDirectoryPath, copyFile, mkdir} from 'react-native-fs';
import Share from 'react-native-share';
import type {Sharing} from '../Device';
import {deleteIfPresent} from './files';
import {toPath, toUri} from './fileUris';

// Android shares only from the cache folder.
const FOLDER = `${CachesDirectoryPath}/outgoing`;

export const sharing: Sharing = {
  async share({uri, name, type}) {
    const copy = `${FOLDER}/${name}`;
    await mkdir(FOLDER);
    await deleteIfPresent(copy);
    await copyFile(toPath(uri), copy);
    await Share.open({url: toUri(copy), type, failOnCancel: false});
  },
};
