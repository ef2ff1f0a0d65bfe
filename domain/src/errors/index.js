import { AUTH_ERRORS } from './auth.js';
import { EVENT_ERRORS } from './events.js';
import { GENERAL_ERRORS } from './general.js';
import { ISSUE_ERRORS } from './issues.js';
import { ROADSIDE_ERRORS } from './roadside.js';

/**
 * Every error that Badlo reports, by its stable code. `detail` is the English
 * text that a person sees; `{{name}}` marks a parameter.
 */
export const ERROR_CATALOGUE = {
  ...GENERAL_ERRORS,
  ...AUTH_ERRORS,
  ...EVENT_ERRORS,
  ...ISSUE_ERRORS,
  ...ROADSIDE_ERRORS,
};

/** An expected failure from ERROR_CATALOGUE. The server sends it as RFC 9457 problem JSON. */
export class ProblemError extends Error {
  constructor(code, params = {}, options = undefined) {
    const { status, detail } = ERROR_CATALOGUE[code];
    super(
      detail.replace(/{{(\w+)}}/g, (_match, name) => params[name]),
      options,
    );
    this.name = 'ProblemError';
    this.code = code;
    this.status = status;
    this.params = params;
  }
}
