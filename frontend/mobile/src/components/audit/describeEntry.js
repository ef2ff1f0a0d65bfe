import { formatPaise } from '@badlo/domain/money';
import { STAFF_AUDIT_ACTIONS } from '@badlo/domain/schemas/audit';

const ENTITY_ICONS = {
  battery: 'battery',
  keyfob: 'key-wireless',
  keyfob_refusal: 'key-alert',
  vehicle: 'moped-electric',
  rider: 'account',
  issue: 'message-alert',
  issue_note: 'message-text',
  session: 'login',
  staff: 'account-key',
};

/** For each entity's enumerated fields, the translations of their values. */
const VALUE_TRANSLATIONS = {
  battery: { status: 'battery.statuses', lockState: 'battery.lockStates' },
  keyfob: { status: 'keyfob.statuses', source: 'keyfob.sources' },
  vehicle: { status: 'vehicle.statuses', type: 'vehicle.types' },
  issue: { status: 'issues.statuses', category: 'issues.categories' },
  command: { state: 'commands.states', type: 'commands.names' },
};

/** The fields that mean something to a supervisor. The rest are ids and bookkeeping. */
const SHOWN_FIELDS = [
  'registration',
  'name',
  'type',
  'category',
  'description',
  'text',
  'state',
  'errorCode',
  'status',
  'lockState',
  'source',
  'vehicleId',
  'slot',
  'slotCount',
  'riderId',
  'assigneeId',
  'zoneId',
  'partnerId',
  'phoneLast4',
  'redeploymentDate',
  'walletBalancePaise',
  'station',
];

function formatValue({ t, formatDate }, entityType, labels, field, value) {
  if (value === null) return t('common.none');
  const translationKey = VALUE_TRANSLATIONS[entityType]?.[field];
  if (translationKey) return t(`${translationKey}.${value}`);
  if (field === 'redeploymentDate') return formatDate(value);
  if (field === 'walletBalancePaise') return formatPaise(value);
  return field.endsWith('Id') ? labels[value] : String(value);
}

/** Lists `{ label, before, after }` in words. `before` is undefined for a new record. */
export function listChanges(formatters, { entityType, before, after }, labels) {
  const format = (field, value) =>
    value === undefined
      ? undefined
      : formatValue(formatters, entityType, labels, field, value);
  return SHOWN_FIELDS.filter(
    field => field in after && (before || after[field] !== null),
  ).map(field => ({
    label: formatters.t(`audit.fields.${field}`),
    before: format(field, before?.[field]),
    after: format(field, after[field]),
  }));
}

function getSentenceKey({ action, entityType, command, before, after }) {
  if (command && command.state !== 'acknowledged')
    return `audit.attempts.${action}`;
  if (STAFF_AUDIT_ACTIONS.includes(action)) return `audit.sentences.${action}`;
  if (entityType === 'keyfob_refusal') return 'audit.systemSentences.refused';
  if (entityType === 'battery' && after.vehicleId)
    return 'audit.systemSentences.entered';
  if (entityType === 'battery' && before?.vehicleId)
    return 'audit.systemSentences.left';
  if (entityType === 'rider') return 'audit.systemSentences.rider';
  return before
    ? 'audit.systemSentences.updated'
    : 'audit.systemSentences.added';
}

function describeOutcome(t, command) {
  if (!command) return null;
  if (command.lateConfirmedAt)
    return {
      tone: 'warning',
      icon: 'timer-alert',
      label: t('audit.confirmedLate'),
    };
  if (command.applied === false)
    return { tone: 'warning', icon: 'alert', label: t('audit.notApplied') };
  const style =
    command.state === 'acknowledged'
      ? { tone: 'success', icon: 'check-circle' }
      : { tone: 'error', icon: 'close-circle' };
  return { ...style, label: t(`commands.states.${command.state}`) };
}

/** Puts an audit entry into words: `{ icon, actor, sentence, reason, outcome }`. */
export function describeEntry(formatters, entry) {
  const { t } = formatters;
  const { action, entityType, labels, after, reason } = entry;
  const format = field =>
    after[field] &&
    formatValue(formatters, entityType, labels, field, after[field]);
  const actor = labels[entry.actorId] ?? t(`audit.sources.${entry.source}`);
  // No-break spaces keep a registration on one line.
  const vehicle = labels[entry.vehicleId]?.replaceAll(' ', '\u00a0');

  return {
    icon: ENTITY_ICONS[action.split('.')[0]] ?? 'cog',
    actor,
    sentence: t(getSentenceKey(entry), {
      actor,
      vehicle,
      subject: entry.batterySerial ?? entry.keyfobUid ?? vehicle,
      status: format('status'),
      date: format('redeploymentDate'),
      assignee: format('assigneeId'),
      station: after.station,
    }),
    reason:
      action === 'battery.unlock'
        ? t(`unlock.reasons.${reason}`)
        : (reason ?? after.reason),
    outcome: describeOutcome(t, entry.command),
  };
}

/** Names a command's step, or returns null for one that only updated bookkeeping. */
export function describeStep(t, { entityType, before, after }) {
  if (entityType !== 'command')
    return entityType === 'vehicle_slot'
      ? null
      : t(`audit.steps.${entityType}`);
  if (!before) return t('audit.steps.requested');
  return after.answers ? t(`audit.steps.${after.answers.at(-1).state}`) : null;
}
