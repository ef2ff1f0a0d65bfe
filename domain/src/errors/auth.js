export const AUTH_ERRORS = {
  email_invalid: {
    status: 400,
    detail: 'Enter an e-mail address, like name@company.in.',
  },
  code_malformed: { status: 400, detail: 'The code has 8 digits.' },
  code_invalid: {
    status: 400,
    detail:
      'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  not_signed_in: {
    status: 401,
    detail: 'You have been signed out. Sign in again.',
  },
  not_authorised: { status: 403, detail: 'Not authorised' },
  not_allowed: { status: 403, detail: 'You are not allowed to do this.' },
};
