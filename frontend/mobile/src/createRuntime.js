import { createHttpClient } from './api/httpClient';
import { createLocationTracker } from './api/locationTracker';
import { createServerClock } from './api/serverClock';
import { createSession } from './api/session';
import { createDrafts } from './offline/drafts';
import { removeOrphanPhotos } from './offline/orphanPhotos';
import { createOutbox } from './offline/outbox';
import { createOutboxSender } from './offline/outboxSender';
import { createRecordStore } from './offline/recordStore';
import { createResponseCache } from './offline/responseCache';
import { showDeliveredItem } from './services/issues';
import { serverApi } from './services/serverApi';
import { createStore } from './store/createStore';
import {
  connectivityChanged,
  selectIsOnline,
} from './store/slices/connectivity';
import {
  cacheChanged,
  draftsChanged,
  outboxChanged,
  sendingItemChanged,
} from './store/slices/offline';
import { sessionChanged } from './store/slices/session';

/** Wires together everything that the screens use and that is not React. */
export function createRuntime({ device, settings }) {
  const { photoFiles, keystore } = device;
  const dispatchWith = actionCreator => payload =>
    store.dispatch(actionCreator(payload));

  const records = createRecordStore(device.storage);
  const clock = createServerClock(records);
  const location = createLocationTracker(device.location);
  const sendRequest = createHttpClient({
    serverUrl: settings.serverUrl,
    httpAdapter: device.httpAdapter,
    clock,
  });
  const session = createSession({
    sendRequest,
    keystore,
    onChange: openStaffData,
  });
  const cache = createResponseCache({
    records,
    clock,
    onChange: dispatchWith(cacheChanged),
  });
  const drafts = createDrafts({
    records,
    onChange: dispatchWith(draftsChanged),
  });
  const outbox = createOutbox({
    records,
    photoFiles,
    clock,
    onChange: dispatchWith(outboxChanged),
  });
  const store = createStore({ sendRequest, session, cache, location });
  const outboxSender = createOutboxSender({
    outbox,
    session,
    photoFiles,
    isOnline: () => selectIsOnline(store.getState()),
    onSendingChange: dispatchWith(sendingItemChanged),
    onDelivered: (item, record) =>
      store.dispatch(showDeliveredItem(item, record)),
  });

  async function openStaffData({ staff, wasRevoked = false }) {
    if (!staff) store.dispatch(sessionChanged({ staff, wasRevoked }));
    store.dispatch(serverApi.util.resetApiState());
    await cache.open(staff);
    await outbox.open(staff);
    await drafts.open(
      staff,
      outbox.getItems().map(item => item.id),
    );
    store.dispatch(sessionChanged({ staff, wasRevoked }));
    outboxSender.sendItems();
  }

  return {
    device,
    store,
    records,
    clock,
    location,
    session,
    cache,
    drafts,
    outbox,
    outboxSender,

    /** Loads what the phone has stored. Needs no signal. */
    async start() {
      await clock.loadOffset();
      await removeOrphanPhotos(records, photoFiles).catch(() => {});
      await session.resume();
    },

    /** Takes `{ isOnline }` or `{ isForeground }`. */
    updateConnectivity(change) {
      store.dispatch(connectivityChanged(change));
      cache.removeIfExpired();
      return outboxSender.sendItems();
    },

    /** Resolves once a report or note is on disk. It is sent in the background. */
    async submitItem(item) {
      await outbox.enqueueItem(item);
      outboxSender.sendItems();
    },
  };
}
