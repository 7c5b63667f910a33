import { useEffect, useState } from 'react';
import type { Schemas } from '../../../api';
import { useCurrentUser } from '../../account';

const EXPECTED_CHECK_DURATION_MS = 60_000;

function getReportedStatus(user: Schemas['User']) {
  if (user.kycState === 'rejected') {
    return user.remainingResubmissionCount > 0 ? 'correctable' : 'rejected';
  }
  return user.kycReviewReason ? 'inReview' : 'pending';
}

/** `delayed` is a pending check that has exceeded its expected duration. */
export function useVerificationStatus() {
  const status = getReportedStatus(useCurrentUser());
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (status !== 'pending') {
      return;
    }
    const timer = setTimeout(
      () => setIsDelayed(true),
      EXPECTED_CHECK_DURATION_MS
    );
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [status]);

  return status === 'pending' && isDelayed ? 'delayed' : status;
}
