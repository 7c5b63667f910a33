import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';

export function buildStudentId(
  overrides: Partial<Schemas['StudentId']> = {}
): Schemas['StudentId'] {
  const { state = 'approved', idNumber = 'S20418837' } = overrides;
  return {
    id: 'student-id-1',
    state,
    legalName: 'Mia Tran',
    institution: 'Southern Coast University',
    idNumber,
    validUntil: '2099-03-31',
    expiresAt: new Date('2099-04-01T00:00').toISOString(),
    qrCodeValue: state === 'approved' ? idNumber : null,
    rejectionReason: null,
    portraitDataUri: 'data:image/jpeg;base64,',
    photoUrl: 'https://curlew.test/api/v1/student-id/student-id-1/photo',
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildStudentIdStatus(
  overrides: Partial<Schemas['StudentIdStatus']> = {}
): Schemas['StudentIdStatus'] {
  return {
    current: null,
    renewal: null,
    maxValidUntil: '2099-12-31',
    maxFileBytes: 10 * 1024 * 1024,
    ...overrides,
  };
}

export function buildCardProgramStatus(
  overrides: Partial<Schemas['CardProgramStatus']> = {}
): Schemas['CardProgramStatus'] {
  return {
    program: 'standard',
    studentUntil: overrides.program === 'student' ? '2099-03-31' : null,
    isYouthEligible: true,
    youthUntil: '2035-03-13',
    minYouthAge: 16,
    maxYouthAge: 30,
    ...overrides,
  };
}

export const studentRoutes = [
  defineRoute('get', '/card-program', ({ state }) =>
    buildCardProgramStatus({ program: state.user.cardProgram })
  ),
  defineRoute('get', '/student-id', () => buildStudentIdStatus()),
  defineRoute('put', '/student-id/time-zone', () => {}),
];
