import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';

export function buildAnnotation(
  overrides: Partial<Schemas['Annotation']> = {}
): Schemas['Annotation'] {
  return {
    note: '',
    isWork: false,
    isSpending: true,
    receiptFiles: [],
    limits: {
      maxNoteLength: 500,
      maxReceiptCount: 5,
      maxFileBytes: 10_485_760,
    },
    ...overrides,
  };
}

export function buildReceiptFile(
  overrides: Partial<Schemas['ReceiptFile']> = {}
): Schemas['ReceiptFile'] {
  return {
    id: 'receipt-file-1',
    fileName: 'receipt-6f1c1c1e.pdf',
    contentType: 'application/pdf',
    byteCount: 48_000,
    thumbnailDataUri: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export const annotationRoutes = [
  defineRoute('get', '/expenses/{id}/annotation', () => buildAnnotation()),
];
