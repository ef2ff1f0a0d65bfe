// A command cannot time out while a fault keeps the database or its vehicle's lock out of reach.
const MAX_RESOLUTION_DELAY = '30 seconds';
// A command sent just before its deadline is still in transit after it.
const MAX_ARRIVAL_DELAY_MS = 1000;

export async function checkCommandResolution({ queryRows }) {
  const rows = await queryRows(
    `SELECT id FROM commands WHERE state = 'pending' OR resolved_at > expires_at + $1::interval`,
    [MAX_RESOLUTION_DELAY],
  );
  return rows.map(({ id }) => `command ${id} stayed pending past its deadline`);
}

export async function checkCommandArrivals({ queryRows, batteryBackend }) {
  const rows = await queryRows('SELECT id, expires_at FROM commands');
  const deadlines = new Map(rows.map(row => [row.id, row.expires_at]));
  return batteryBackend.commandArrivals.flatMap(({ id, atMs }) => {
    if (!deadlines.has(id)) return `command ${id} was sent but is not stored`;
    const delayMs = atMs - deadlines.get(id);
    return delayMs > MAX_ARRIVAL_DELAY_MS
      ? `command ${id} arrived ${delayMs} ms after its deadline`
      : [];
  });
}

export async function checkAcknowledgements({ queryRows, batteryBackend }) {
  const rows = await queryRows(
    `SELECT id FROM commands WHERE state = 'acknowledged' OR applied`,
  );
  return rows
    .filter(({ id }) => !batteryBackend.confirmedCommandIds.has(id))
    .map(({ id }) => `command ${id} took effect without a confirmation`);
}
