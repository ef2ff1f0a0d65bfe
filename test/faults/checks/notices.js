export async function checkNoticeDelivery({ queryRows, batteryBackend }) {
  const acceptedIds = new Set(batteryBackend.acceptedNoticeIds);
  const notices = await queryRows('SELECT id, delivered_at FROM notices');
  const unannouncedChanges = await queryRows(
    `SELECT entity_id COLLATE "C" AS id FROM audit_entries
     WHERE action IN ('vehicle.change_status', 'battery.remove', 'keyfob.disable')
     EXCEPT ALL SELECT record_id FROM notices`,
  );
  return [
    ...unannouncedChanges.map(({ id }) => `a change to ${id} has no notice`),
    ...notices
      .filter(notice => !notice.delivered_at || !acceptedIds.has(notice.id))
      .map(({ id }) => `notice ${id} was not delivered`),
  ];
}

/** A notice may arrive twice, but never after a later one about the same record. */
export async function checkNoticeOrder({ queryRows, batteryBackend }) {
  const rows = await queryRows(
    `SELECT id FROM (
       SELECT id, sequence_number,
         lag(sequence_number) OVER (PARTITION BY type, record_id ORDER BY arrival.index) AS previous_number
       FROM unnest($1::uuid[]) WITH ORDINALITY arrival (id, index) JOIN notices USING (id)
     ) arrivals WHERE sequence_number < previous_number`,
    [batteryBackend.acceptedNoticeIds],
  );
  return rows.map(({ id }) => `notice ${id} arrived after a later one`);
}
