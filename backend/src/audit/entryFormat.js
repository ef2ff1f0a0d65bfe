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

// A page converts hundreds of names. The schema's columns bound this cache.
const fieldNamesByColumn = new Map();

function getFieldName(column) {
  if (!fieldNamesByColumn.has(column)) {
    fieldNamesByColumn.set(
      column,
      column.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
    );
  }
  return fieldNamesByColumn.get(column);
}

function toCamelCaseKeys(values) {
  if (!values) return null;
  const fields = {};
  for (const column of Object.keys(values))
    fields[getFieldName(column)] = values[column];
  return fields;
}

/** Lists `{ table, id }` for every record that an entry or its steps mention. */
export function listReferences(entry) {
  const references = [];
  function addReference(table, id) {
    if (id) references.push({ table, id });
  }
  addReference('staff', entry.actorId);
  addReference('vehicles', entry.vehicleId);
  for (const write of [entry, ...entry.steps]) {
    const before = getVisibleBefore(write);
    for (const [column, table] of REFERENCED_TABLES) {
      addReference(table, before?.[column]);
      addReference(table, write.after[column]);
    }
  }
  return references;
}

function formatWrite(write) {
  return {
    ...write,
    before: toCamelCaseKeys(getVisibleBefore(write)),
    after: toCamelCaseKeys(write.after),
  };
}

export function formatEntry(entry, labelsById) {
  // With a prototype, V8 would build and keep a hidden class for every set of ids.
  const labels = Object.create(null);
  for (const { id } of listReferences(entry)) labels[id] = labelsById.get(id);
  return { ...formatWrite(entry), steps: entry.steps.map(formatWrite), labels };
}
