/** The codes with which `POST /events` rejects a batch, or single events of one. */
export const EVENT_ERRORS = {
  event_batch_too_large: {
    status: 413,
    detail: 'A batch can have at most 5,000 events.',
  },
  event_in_future: {
    status: 400,
    detail: 'The event is dated more than five minutes ahead.',
  },
  event_type_not_allowed: {
    status: 403,
    detail: 'This key cannot send events of this type.',
  },
  vehicle_unknown: { status: 404, detail: 'No vehicle has this registration.' },
  command_unknown: { status: 404, detail: 'No command has this id.' },
  wallet_entry_conflict: {
    status: 409,
    detail: 'This entry id is already stored with other content.',
  },
  wallet_balance_conflict: {
    status: 409,
    detail: 'Another balance is already stated for this rider at this time.',
  },
  wallet_checkpoint_incomplete: {
    status: 409,
    detail: 'A wallet event in the same batch was rejected.',
  },
};
