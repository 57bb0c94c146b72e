import type {DocumentPicker} from '../../src/services/documents/DocumentPicker';

export class FakeDocumentPicker implements DocumentPicker {}
