import { Platform } from 'react-native';
import { camera } from './camera';
import { createId } from './createId';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { keystore } from './keystore';
import { location } from './location';
import { MapView } from './MapView';
import { createNetwork } from './network';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { ScannerView } from './ScannerView';
import { storage } from './storage';

/** Returns the phone's implementation of the `device` prop of App. */
export function createDevice({ serverUrl, hasMapKey }) {
  // Google Maps crashes natively without a key. Apple Maps needs none.
  const canShowMap = Platform.OS === 'ios' || hasMapKey;

  return {
    createId,
    httpAdapter: 'xhr',
    network: createNetwork(serverUrl),
    storage,
    keystore,
    location,
    haptics,
    camera,
    photoPicker,
    photoFiles,
    ScannerView,
    MapView: canShowMap ? MapView : null,
    DatePicker,
  };
}
