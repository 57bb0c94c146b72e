import type {DocumentPicker} from '../../src/services/documents/DocumentPicker';

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async readTextFile(maxBytes) {
    const file = await pickFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    return file.size > maxBytes
      ? {status: 'oversized'}
      : {status: 'read', text: await file.text()};
  },

  async saveJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },
};
