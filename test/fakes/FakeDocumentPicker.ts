import type {
  DocumentPicker,
  ReadFileResult,
} from '../../src/services/documents/DocumentPicker';

/** Holds one file: the one saved last, which is also the one that the user picks. */
export class FakeDocumentPicker implements DocumentPicker {
  file: {name: string; text: string} | null = null;

  async readTextFile(maxBytes: number): Promise<ReadFileResult> {
    if (this.file === null) {
      return {status: 'cancelled'};
    }
    const {text} = this.file;
    return text.length > maxBytes
      ? {status: 'oversized'}
      : {status: 'read', text};
  }

  async saveJsonFile(name: string, text: string): Promise<'saved'> {
    this.file = {name, text};
    return 'saved';
  }
}
