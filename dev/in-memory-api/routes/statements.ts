import { defineRoute } from '../defineRoute';

export const statementRoutes = [
  defineRoute('get', '/statements/months', () => ({ months: ['2027-01'] })),
  defineRoute('get', '/statements/file', ({ query }) => ({
    downloadPath: `/statements/download?${query}`,
    fileName: 'curlew-statement-2027-01.pdf',
    mediaType: 'application/pdf',
    lineCount: 1,
  })),
];
