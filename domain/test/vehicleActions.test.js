import { findActionBlockers } from '../src/vehicleActions.js';
import { buildBattery, buildVehicle } from './vehicleDetails.js';

test.each([
  ['unlock', 'agent', null, {}],
  ['unlock', 'supervisor', 'blocked', { status: 'blocked' }],
  ['unlock', 'agent', 'no_battery', { batteries: [] }],
  [
    'unlock',
    'agent',
    'command_pending',
    { pendingCommands: [{ type: 'unlock', slot: 1 }] },
  ],
  ['exchange', 'agent', 'blocked', { status: 'blocked' }],
  ['issue', 'agent', 'slots_full', {}],
  ['issue', 'agent', null, { status: 'blocked', batteries: [] }],
  ['remove', 'agent', 'locked', {}],
  [
    'remove',
    'agent',
    null,
    { batteries: [buildBattery({ lockState: 'unlocked' })] },
  ],
  ['remove', 'supervisor', null, {}],
  ['provision', 'agent', 'no_rider', { rider: null }],
  ['changeStatus', 'agent', 'supervisor_only', { status: 'blocked' }],
])(
  '%s by an %s has the blocker %s',
  (action, role, expectedBlocker, values) => {
    expect(findActionBlockers(buildVehicle(values), role)[action]).toBe(
      expectedBlocker,
    );
  },
);
