import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { Share as TextShare } from 'react-native';
import FileShare from 'react-native-share';
import type { Sharing } from '../DeviceServices';
import {
  deleteIfExists,
  getAbsolutePath,
  getFileName,
  getFileUri,
} from './fileStore';

// Of the app's private directories, react-native-share's Android FileProvider exposes only the cache.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const sharing: Sharing = {
  async shareText(text) {
    await TextShare.share({ message: text });
  },

  async shareFile(path, mimeType) {
    // The recipient may read the copy after the sheet closes, so only the next share deletes it.
    await deleteIfExists(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    const copyPath = `${SHARE_DIRECTORY}/${getFileName(path)}`;
    await copyFile(getAbsolutePath(path), copyPath);
    await FileShare.open({
      url: getFileUri(copyPath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
