import { selectStaff } from '../../../frontend/mobile/src/store/slices/session';

export function checkOutboxes({ agents }) {
  return agents
    .flatMap(({ app }) => app.outbox.getItems())
    .map(
      ({ kind, id, refusal }) =>
        `${kind} ${id} is unsent: ${refusal?.code ?? 'not refused'}`,
    );
}

export function checkSessions({ agents }) {
  return agents
    .filter(
      ({ app, staff }) => selectStaff(app.store.getState())?.id !== staff.id,
    )
    .map(({ staff }) => `${staff.authSubject} was signed out`);
}
