// What makes each sample vehicle worth opening. The tables themselves are the CSV files beside this one.

export const SAMPLE_PASSWORD = 'badlo-sample';
export const AGENT_EMAIL = 'agent@badlo.example';
export const SUPERVISOR_EMAIL = 'supervisor@badlo.example';
export const COLLEAGUE_EMAIL = 'colleague@badlo.example';
export const SAMPLE_EMAILS = [
  AGENT_EMAIL,
  SUPERVISOR_EMAIL,
  COLLEAGUE_EMAIL,
  'east.agent@badlo.example',
];

export const FIXED_CHARGES = { BX71011: 80, BX71012: 15, BX77130: 12 };
export const SILENT_SERIAL = 'BX71111';
export const UNREPORTED_SERIAL = 'BX77150';
export const REFUSED_KEYFOB_UID = '04A1B2D0';

/** These batteries are unlocked once, and the fake battery backend answers each in its own mode. */
export const MODES_BY_SERIAL = {
  BX71101: 'acknowledge',
  BX71121: 'never',
  BX71131: 'late',
};

export const UNEXPLAINED_RIDER_REF = 'R1001';
export const INDEBTED_RIDER_REF = 'R1008';
export const UNBILLED_RIDER_REF = 'R1015';

/** The codes that the workbench offers to scan. */
export const SAMPLE_CODES = {
  Vehicles: {
    'DL 1ER 0123': 'one battery nearly flat',
    'DL 3SEV 4410': 'nothing wrong',
    'DL 1ER 2207': 'blocked',
    'DL 1LAH 5582': 'in repair',
    'DL 1ER 7731': 'awaiting redeployment',
    'DL 9SEV 0058': 'no rider',
    'DL 1ER 3946': 'no fob',
    'DL 5ER 8120': 'negative balance',
    'DL 1LAK 6674': 'empty slot',
    'DL 3SEV 9015': 'left unlocked',
    'DL 1ER 5368': 'silent battery',
    'DL 8SEV 1492': 'commands stay pending',
    'DL 1ER 6083': 'slot 1 confirms late',
    'DL 5ER 2859': 'fob refused at a station',
    '22 BH 1234 AA': 'unknown balance, long name',
    'DL 7ER 3301': 'another zone',
  },
  Batteries: {
    BX77120: 'charged',
    BX77121: 'charged',
    BX77130: 'at 12%',
    BX77140: 'faulty',
    BX77150: 'no reading',
  },
  Fobs: {
    '04d5e6f7': 'unassigned',
    '04:D5:E6:F8': 'unassigned',
    '04A1B2C4': 'in use',
    '04DEAD01': 'disabled',
  },
};
