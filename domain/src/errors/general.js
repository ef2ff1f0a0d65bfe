export const GENERAL_ERRORS = {
  field_required: { status: 400, detail: '{{field}} is required.' },
  field_invalid: { status: 400, detail: '{{field}} is not valid.' },
  field_wrong_type: {
    status: 400,
    detail: '{{field}} must be of type {{type}}.',
  },
  field_not_allowed: {
    status: 400,
    detail: '{{field}} must be one of: {{values}}.',
  },
  field_too_short: {
    status: 400,
    detail: '{{field}} needs at least {{min}} characters.',
  },
  field_too_long: {
    status: 400,
    detail: '{{field}} can have at most {{max}} characters.',
  },
  field_too_small: {
    status: 400,
    detail: '{{field}} must be at least {{min}}.',
  },
  field_too_large: {
    status: 400,
    detail: '{{field}} must be at most {{max}}.',
  },
  field_not_integer: {
    status: 400,
    detail: '{{field}} must be a whole number.',
  },
  field_too_many_items: {
    status: 400,
    detail: '{{field}} can have at most {{max}} items.',
  },
  field_bad_characters: {
    status: 400,
    detail: '{{field}} has a character that cannot be saved.',
  },
  field_not_uuid: { status: 400, detail: '{{field}} must be a UUID.' },
  field_not_day: {
    status: 400,
    detail: '{{field}} must be a real day, written YYYY-MM-DD.',
  },
  field_not_time: {
    status: 400,
    detail: '{{field}} must be an ISO 8601 time with an offset.',
  },
  day_range_reversed: {
    status: 400,
    detail: 'The first day must not be after the last day.',
  },
  request_malformed: {
    status: 400,
    detail: 'The request could not be read: {{cause}}',
  },
  not_found: { status: 404, detail: 'Not found in your zone.' },
  route_not_found: { status: 404, detail: 'There is no such route.' },
  deletion_refused: { status: 405, detail: 'Records cannot be deleted.' },
  id_conflict: {
    status: 409,
    detail: 'This id was already used for something else.',
  },
  request_too_large: { status: 413, detail: 'The request is too large.' },
  too_many_requests: {
    status: 429,
    detail: 'Too many tries. Wait a few minutes and try again.',
  },
  internal_error: {
    status: 500,
    detail: 'Something went wrong on our side. Try again.',
  },
  database_unavailable: {
    status: 503,
    detail: 'Badlo is not available just now. Try again in a moment.',
  },
};
