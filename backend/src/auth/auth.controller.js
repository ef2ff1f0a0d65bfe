import { STAFF_ROLES } from '@badlo/domain/enums';
import {
  codeRequestSchema,
  newPasswordSchema,
  refreshTokenSchema,
  signInSchema,
} from '@badlo/domain/schemas/auth';
import { Bind, Controller, Dependencies, Ip, Post } from '@nestjs/common';
import { Operation } from '../http/operation';
import { enumOf, objectOf, text, time, uuid } from '../http/responseFields';
import { ValidBody } from '../http/validation';
import { Allow, ANYONE } from './access';
import { PasswordsService } from './passwords.service';
import { SessionsService } from './sessions.service';

const sessionResponse = objectOf({
  accessToken: text,
  refreshToken: text,
  staff: objectOf({
    id: uuid,
    name: text,
    role: enumOf(STAFF_ROLES),
    zoneId: uuid,
    zoneName: text,
  }),
  serverTime: time,
});

@Controller('auth')
@Dependencies(SessionsService, PasswordsService)
export class AuthController {
  constructor(sessions, passwords) {
    this.sessions = sessions;
    this.passwords = passwords;
  }

  @Post('codes')
  @Allow(ANYONE)
  @Operation('Ask for a code with which to set a password', { status: 202 })
  @Bind(ValidBody(codeRequestSchema), Ip())
  requestCode(request, clientAddress) {
    return this.passwords.requestCode(request, clientAddress);
  }

  @Post('password')
  @Allow(ANYONE)
  @Operation('Set a password with a code', { status: 204 })
  @Bind(ValidBody(newPasswordSchema), Ip())
  setPassword(request, clientAddress) {
    return this.passwords.setPassword(request, clientAddress);
  }

  @Post('sign-in')
  @Allow(ANYONE)
  @Operation('Sign in', { response: sessionResponse })
  @Bind(ValidBody(signInSchema), Ip())
  signIn(credentials, clientAddress) {
    return this.sessions.signIn(credentials, clientAddress);
  }

  @Post('refresh')
  @Allow(ANYONE)
  @Operation('Exchange a refresh token for new tokens', {
    response: sessionResponse,
  })
  @Bind(ValidBody(refreshTokenSchema))
  refreshSession({ refreshToken }) {
    return this.sessions.refreshSession(refreshToken);
  }

  @Post('sign-out')
  @Allow(ANYONE)
  @Operation('Sign out', { status: 204 })
  @Bind(ValidBody(refreshTokenSchema))
  signOut({ refreshToken }) {
    return this.sessions.signOut(refreshToken);
  }
}
