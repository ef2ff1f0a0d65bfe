import { randomBytes, randomUUID } from 'node:crypto';
import {
  listNextStatuses,
  VEHICLE_TRANSITIONS,
} from '@badlo/domain/statusTransitions';
import {
  buildIssue,
  buildProvision,
  buildUnlock,
} from '../../support/requests';

export function readVehicle(agent, { id }) {
  return agent.sendRequest('GET', `/vehicles/${id}`);
}

export function searchVehicle(agent, { registration }) {
  return agent.sendRequest(
    'GET',
    `/search?q=${encodeURIComponent(registration)}`,
  );
}

export function readStatement(agent, { id }) {
  return agent.sendRequest('GET', `/vehicles/${id}/statement?limit=10`);
}

async function removeBattery(agent, vehicle, { serial }) {
  const id = randomUUID();
  await agent.sendRequest('POST', `/batteries/${serial}/removal`, {
    id,
    vehicleId: vehicle.id,
    status: 'in_transit',
  });
  agent.journal.recordWrite('removal', id, { serial });
}

/** Takes one slot's battery a step round the cycle of unlock, removal and issue. */
export async function advanceSwap(agent, vehicle) {
  const battery = agent.random.pickItem(vehicle.batteries);
  const { batteries } = await readVehicle(agent, vehicle);
  const installed = batteries.find(({ slot }) => slot === battery.slot);
  if (!installed)
    agent.startCommand(buildIssue(vehicle, battery, battery.slot));
  else if (installed.lockState === 'locked')
    agent.startCommand(buildUnlock(vehicle, { targetId: battery.serial }));
  else await removeBattery(agent, vehicle, battery);
}

/** Disables the rider's keyfob, or provisions one if they have none. */
export async function replaceKeyfob(agent, vehicle) {
  const { keyfob } = await readVehicle(agent, vehicle);
  if (keyfob) {
    await agent.sendRequest('PATCH', `/keyfobs/${keyfob.uid}`, {
      status: 'disabled',
      reason: 'Lost',
    });
    agent.journal.recordWrite('disabledKeyfob', keyfob.uid, {
      status: 'disabled',
    });
    return;
  }
  const { uid } = await agent.sendRequest('POST', '/keyfobs/validate', {
    uid: randomBytes(7).toString('hex'),
  });
  agent.journal.recordWrite('validatedKeyfob', uid);
  agent.startCommand(buildProvision(vehicle, { uid }));
}

export async function changeVehicleStatus(agent, vehicle) {
  const detail = await readVehicle(agent, vehicle);
  const [status] = listNextStatuses(
    VEHICLE_TRANSITIONS,
    detail.status,
    'agent',
  );
  const reason = `Inspection ${randomUUID()}`;
  await agent.sendRequest('PATCH', `/vehicles/${vehicle.id}`, {
    status,
    reason,
  });
  agent.journal.recordWrite('vehicleStatus', reason, { status });
}
