import {
  checkMultiple,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

// Android keeps one result listener, so the first of two overlapping requests would never settle.
let lastRequest = Promise.resolve();

export async function hasAnyPermission(permissions) {
  const statuses = await checkMultiple(permissions);
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

/** Prompts once all earlier requests have settled. Resolves to an array of statuses. */
export async function requestPermissions(permissions) {
  const request = lastRequest.then(() => requestMultiple(permissions));
  lastRequest = request.catch(() => {});
  return Object.values(await request);
}
