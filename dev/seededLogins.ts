// The accounts that server/dev/seeds creates.

export const TRAVELLER_EMAIL = 'mia@example.com';
export const STUDENT_EMAIL = 'student@example.com';
