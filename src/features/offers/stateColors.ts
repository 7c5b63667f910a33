export const STATE_COLORS = {
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
  expired: 'warning',
} as const;
