import { getParticipantLabel, getShareNote } from './shareLabels';

const INVITED_SHARE = {
  name: null,
  participantMobile: '+61491570158',
  mobileLastDigits: '158',
  isMine: false,
  state: 'requested',
  invitedAt: '2027-01-08T00:00:00Z',
  nextReminderAt: null,
};

test('a sent invite is noted', () => {
  expect(getShareNote(INVITED_SHARE)).toBe('Invited by text');
});

test('a throttled invite is not reported as sent', () => {
  expect(getShareNote({ ...INVITED_SHARE, invitedAt: null })).toBe(
    'Invite not sent yet'
  );
});

test('an invitee whose number is withheld is labelled by its last digits', () => {
  expect(
    getParticipantLabel({ ...INVITED_SHARE, participantMobile: null })
  ).toBe('Mobile ending 158');
});

test('a share that fell twice notes what was repaid and what is due', () => {
  const share = { state: 'paid', repaidAmount: '10', repaymentDue: '5' };

  expect(getShareNote(share, 'EUR')).toBe('€10.00 paid back, €5.00 owed back');
});
