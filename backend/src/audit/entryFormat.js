/** The table that each id column of an audited row refers to. */
const REFERENCED_TABLES = Object.entries({
  vehicle_id: 'vehicles',
  rider_id: 'riders',
  assignee_id: 'staff',
  zone_id: 'zones',
  partner_id: 'partners',
});

/** A vehicle that arrives from another zone does not reveal who rode it there. */
function getVisibleBefore({ before }) {
  if (!before?.zone_id) return before;
  const { rider_id: _formerRiderId, ...visible } = before;
  return visible;
}

function toCamelCaseKeys(values) {
  if (!values) return null;
  const toCamelCase = column =>
    column.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
  return Object.fromEntries(
    Object.entries(values).map(([column, value]) => [
      toCamelCase(column),
      value,
    ]),
  );
}

/** Lists `{ table, id }` for every record that an entry or its steps mention. */
export function listReferences(entry) {
  const references = [
    { table: 'staff', id: entry.actorId },
    { table: 'vehicles', id: entry.vehicleId },
  ];
  for (const write of [entry, ...entry.steps]) {
    const before = getVisibleBefore(write);
    for (const [column, table] of REFERENCED_TABLES) {
      references.push(
        { table, id: before?.[column] },
        { table, id: write.after[column] },
      );
    }
  }
  return references.filter(reference => reference.id);
}

function formatWrite(write) {
  return {
    ...write,
    before: toCamelCaseKeys(getVisibleBefore(write)),
    after: toCamelCaseKeys(write.after),
  };
}

export function formatEntry(entry, labelsById) {
  return {
    ...formatWrite(entry),
    steps: entry.steps.map(formatWrite),
    labels: Object.fromEntries(
      listReferences(entry).map(({ id }) => [id, labelsById.get(id)]),
    ),
  };
}
