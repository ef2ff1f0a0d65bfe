export const ISSUE_ERRORS = {
  issue_change_ambiguous: {
    status: 400,
    detail: 'Send either status or assigneeId.',
  },
  issue_outdated: {
    status: 409,
    detail: 'Someone else changed this issue. Check it and try again.',
  },
  issue_status_refused: {
    status: 409,
    detail: 'The issue cannot move to this status from its current one.',
  },
  issue_closed: {
    status: 409,
    detail: 'This issue is closed. It only takes notes.',
  },
  issue_rider_unknown: {
    status: 409,
    detail: 'This rider has never had this vehicle.',
  },
  assignee_unavailable: {
    status: 409,
    detail: 'Choose an active colleague from your zone.',
  },

  photo_invalid: {
    status: 400,
    detail: 'A photo is damaged or is not a JPEG. Remove it or take it again.',
  },
  photo_too_large: {
    status: 413,
    detail: 'A photo is larger than 5 MB or 50 megapixels.',
  },
  photo_unknown: {
    status: 409,
    detail: 'A photo was not uploaded by you. Remove it or take it again.',
  },
  photo_store_unavailable: {
    status: 503,
    detail: 'The server cannot store or read photos just now.',
  },
};
