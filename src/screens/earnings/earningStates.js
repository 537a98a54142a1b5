export const EARNING_STATES = {
  pending: {
    label: 'Pending',
    tone: 'warning',
    barColor: 'pending',
    totalKey: 'pendingCents',
  },
  approved: {
    label: 'Approved',
    tone: 'primary',
    barColor: 'primary',
    totalKey: 'approvedCents',
  },
  paid: {
    label: 'Paid',
    tone: 'success',
    barColor: 'success',
    totalKey: 'paidCents',
  },
};
