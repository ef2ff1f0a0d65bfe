import {
  ACCESS_SCOPE_HEADER,
  formatAccessScope,
} from '@badlo/domain/accessScope';
import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { isApiKey, KeysService } from '../keys/keys.service';
import { ALLOWED_ROLES_METADATA, ANYONE } from './access';
import { SessionsService } from './sessions.service';

/** Guards every route. The caller's status, role and zone are read from the database each time. */
@Injectable()
@Dependencies(Reflector, SessionsService, KeysService)
export class AccessGuard {
  constructor(reflector, sessions, keys) {
    this.reflector = reflector;
    this.sessions = sessions;
    this.keys = keys;
  }

  async canActivate(context) {
    const allowedRoles =
      this.reflector.get(ALLOWED_ROLES_METADATA, context.getHandler()) ?? [];
    if (allowedRoles === ANYONE) return true;

    const [request, reply] = context.getArgs();
    const caller = await this.findCaller(request.headers.authorization);
    if (!caller) throw new ProblemError('not_signed_in');
    if (caller.zoneId)
      reply.header(ACCESS_SCOPE_HEADER, formatAccessScope(caller));
    if (!allowedRoles.includes(caller.role))
      throw new ProblemError('not_allowed');

    request.caller = caller;
    return true;
  }

  findCaller(authorization = '') {
    const token = authorization.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) return null;
    return isApiKey(token)
      ? this.keys.findCaller(token)
      : this.sessions.findCaller(token);
  }
}
