import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import type {DocumentPicker} from './DocumentPicker';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export const nativeDocumentPicker: DocumentPicker = {
  async readTextFile(maxBytes) {
    // Any type is allowed, because mail and messaging apps often relabel a JSON file.
    const documents = await pick().catch(ignoreCancellation);
    if (documents === null) {
      return {status: 'cancelled'};
    }
    const [{uri, size}] = documents;
    try {
      const byteCount = size ?? (await FileSystem.stat(uri)).size;
      return byteCount > maxBytes
        ? {status: 'oversized'}
        : {status: 'read', text: await FileSystem.readFile(uri)};
    } finally {
      // iOS hands over a temporary copy. Android hands over the user's own file.
      if (Platform.OS === 'ios') {
        await FileSystem.unlink(uri);
      }
    }
  },

  async saveJsonFile(fileName, text) {
    const temporaryPath = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(temporaryPath, text);
    try {
      const documents = await saveDocuments({
        sourceUris: [encodeURI(`file://${temporaryPath}`)],
        fileName,
        mimeType: 'application/json',
        copy: true,
      }).catch(ignoreCancellation);
      if (documents?.[0].error) {
        throw new Error(`Saving ${fileName} failed: ${documents[0].error}`);
      }
      return documents === null ? 'cancelled' : 'saved';
    } finally {
      await FileSystem.unlink(temporaryPath);
    }
  },
};
