export const STATE_COLORS = {
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
  revoked: 'danger',
  expired: 'warning',
} as const;
