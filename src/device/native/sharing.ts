import {CachesDirectoryPath, copyFile, mkdir, moveFile} from 'react-native-fs';
import Share from 'react-native-share';
import type {Sharing} from '../Device';
import {deleteIfPresent, isKept} from './files';
import {toPath, toUri} from './fileUris';

// Android shares only from the cache folder.
const FOLDER = `${CachesDirectoryPath}/outgoing`;

export const sharing: Sharing = {
  async share({uri, name, type}) {
    // Android's receiving app reads after the sheet has closed, so a file stays until the next share.
    await deleteIfPresent(FOLDER);
    await mkdir(FOLDER);
    const outgoing = `${FOLDER}/${name}`;
    const transfer = isKept(uri) ? copyFile : moveFile;
    await transfer(toPath(uri), outgoing);
    await Share.open({url: toUri(outgoing), type, failOnCancel: false});
  },
};
