import { STAFF_ROLES } from '@badlo/domain/enums';
import { createParamDecorator, SetMetadata } from '@nestjs/common';

export const ALLOWED_ROLES_METADATA = Symbol('allowedRoles');

// The role of an API key is its scope.
export const ANYONE = ['anyone'];
export const STAFF = STAFF_ROLES;
export const SUPERVISORS = ['supervisor'];
export const EVENT_KEYS = ['battery', 'billing'];
export const PARTNER_KEYS = ['partner'];

/** Opens a route to one of the groups above. A route without it is closed to everyone. */
export const Allow = roles => SetMetadata(ALLOWED_ROLES_METADATA, roles);

/** `{ id, role, zoneId }` for staff; `{ id, role, partnerId, grants }` for an API key. */
export const Caller = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().caller,
);
