/** Every answer to staff carries this header, so the app notices a new role or zone at once. */
export const ACCESS_SCOPE_HEADER = 'badlo-access-scope';

export function formatAccessScope({ role, zoneId }) {
  return `${role}@${zoneId}`;
}
