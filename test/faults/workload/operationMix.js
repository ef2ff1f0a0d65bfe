import { startIssue, submitNote, submitReport } from './issueOperations';
import { launchApp } from './launchApp';
import {
  advanceSwap,
  changeVehicleStatus,
  readStatement,
  readVehicle,
  replaceKeyfob,
  searchVehicle,
} from './vehicleOperations';

async function restartApp(agent) {
  agent.app.kill();
  agent.app = await launchApp(agent.device);
  await agent.sendRequest('GET', '/issues/counts');
}

function requestPasswordCode(agent) {
  return agent.sendRequest('POST', '/auth/codes', {
    email: agent.staff.authSubject,
  });
}

const PERCENTAGES = [
  [readVehicle, 44],
  [searchVehicle, 25],
  [readStatement, 5],
  [advanceSwap, 10],
  [submitReport, 4],
  [submitNote, 4],
  [changeVehicleStatus, 3],
  [replaceKeyfob, 2],
  [startIssue, 1],
  [restartApp, 1],
  [requestPasswordCode, 1],
];

/** Each `operation(agent, vehicle)`, repeated in proportion to its share. */
export const OPERATION_MIX = PERCENTAGES.flatMap(([operation, percentage]) =>
  Array(percentage).fill(operation),
);
