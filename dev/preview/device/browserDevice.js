import axios from 'axios';
import { getControl } from '../controls';
import { DatePicker } from './DatePicker';
import { MapView } from './MapView';
import { photoFiles, photoPicker } from './photos';
import { camera, ScannerView } from './ScannerView';

const SAMPLE_POSITION = { lat: 28.56771, lng: 77.24332 };
const SECRET_KEY = 'keystore';

const isOnline = () => navigator.onLine && getControl('network') === 'online';

function subscribeToNetwork(listener) {
  const subscription = new AbortController();
  const notify = () => listener(isOnline());
  for (const type of ['online', 'offline', 'storage'])
    window.addEventListener(type, notify, { signal: subscription.signal });
  notify();
  return () => subscription.abort();
}

async function sendIfOnline(config) {
  if (!isOnline()) throw new Error('The preview is offline');
  return axios.getAdapter('xhr')(config);
}

/** The browser's stand-in for each part of `frontend/mobile/src/device`. */
export const browserDevice = {
  createId: () => crypto.randomUUID(),
  httpAdapter: sendIfOnline,
  network: { subscribe: subscribeToNetwork },
  storage: {
    getAllKeys: async () => Object.keys(localStorage),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
    setItem: async (key, text) => localStorage.setItem(key, text),
    removeItem: async key => localStorage.removeItem(key),
  },
  keystore: {
    readSecret: async () => localStorage.getItem(SECRET_KEY),
    writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
    clearSecret: async () => localStorage.removeItem(SECRET_KEY),
  },
  location: {
    getPosition: async () =>
      getControl('location') === 'allowed' ? SAMPLE_POSITION : null,
  },
  haptics: { playSuccess: () => performance.mark('haptic-success') },
  camera,
  photoPicker,
  photoFiles,
  ScannerView,
  MapView,
  DatePicker,
};
