// The accounts that server/dev/seeds creates.

export const MAIN_USER_EMAIL = 'mia@example.com';
export const STUDENT_EMAIL = 'student@example.com';
