import type {DocumentPicker} from '../../src/services/documents/DocumentPicker';

export const browserDocumentPicker: DocumentPicker = {};
