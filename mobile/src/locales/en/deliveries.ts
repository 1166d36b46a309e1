export const deliveriesEn = {
  add: 'New delivery',
  search: 'Search by customer or address',
  open: 'Open',
  emptyTitle: 'No deliveries yet',
  emptyBody: 'Add the first one, then plan a trip for it.',
  eta: 'ETA {{time}}',
  deliveredAt: 'Delivered {{time}}',
  arrivedAt: 'Arrived {{time}}',
  marks: {
    needsReplanning: 'Needs replanning',
    proofHeld: 'Signature to review',
    checkInRefused: 'Check-in refused',
    missesWindow: 'Misses window',
    early: 'Before window',
  },
};
