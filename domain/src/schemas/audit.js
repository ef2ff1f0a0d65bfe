import { boolean, object } from 'yup';
import { dayField, pageFields, textField, uuidField } from './fields.js';
import { keyfobUidField, serialField } from './roadside.js';

/** The actions that staff take. Other systems' entries are `<entity>.create` or `<entity>.update`. */
export const STAFF_AUDIT_ACTIONS = [
  'battery.unlock',
  'battery.issue',
  'battery.remove',
  'keyfob.validate',
  'keyfob.provision',
  'keyfob.disable',
  'vehicle.change_status',
  'vehicle.set_redeployment',
  'issue.report',
  'issue.change_status',
  'issue.reassign',
  'issue_note.add',
  'session.sign_in',
  'session.sign_out',
  'staff.set_password',
];

export const auditQuerySchema = object({
  agent: uuidField(),
  vehicle: uuidField(),
  battery: serialField.notRequired(),
  keyfob: keyfobUidField.notRequired(),
  action: textField(100),
  from: dayField(),
  to: dayField().test(
    'ordered',
    { code: 'day_range_reversed' },
    (to, { parent }) => !to || !parent.from || parent.from <= to,
  ),
  system: boolean().default(false),
  ...pageFields,
});
