import { defineRoute } from '../defineRoute';

export const statementRoutes = [
  defineRoute('get', '/statements/months', () => ({ months: ['2027-01'] })),
  defineRoute('get', '/statements/file', ({ query }) => ({
    downloadPath: `/statements/download?${query}`,
    fileName: 'curlew-statement-2027-01.pdf',
    mediaType: 'application/pdf',
    lineCount: 1,
  })),
  defineRoute('get', '/expense-exports/file', () => ({
    fileName: 'curlew-expenses-2027-01.pdf',
    mediaType: 'application/pdf',
    rowCount: 0,
    totalAUD: '0.00',
    pendingAUD: '0.00',
    depositAUD: '0.00',
    receiptCount: 0,
    receiptByteCount: 0,
  })),
];
