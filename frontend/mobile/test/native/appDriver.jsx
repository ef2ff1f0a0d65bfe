import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createMemoryDevice } from '../../../../test/support/memoryDevice';
import { createJpegImage } from '../../../../test/support/photos';
import { TEST_PASSWORD } from '../../../../test/support/testServer';
import App from '../../App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

configure({ asyncUtilTimeout: 25_000 });

/** Adds the parts that screens use to the memory device. Each view exposes its props under a testID. */
function createScreenDevice() {
  const device = createMemoryDevice({
    network: {
      subscribe(listener) {
        device.setOnline = listener;
        return () => {};
      },
    },
    location: { getPosition: async () => ({ lat: 28.56771, lng: 77.24332 }) },
    haptics: { playSuccess: jest.fn() },
    camera: {
      requestPermission: async () => 'granted',
      openSettings: jest.fn(),
    },
    photoPicker: { pickPhoto: () => createJpegImage().toBuffer() },
    ScannerView: props => <View testID="scanner" {...props} />,
    MapView: props => <View testID="map" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
  });
  device.photoFiles.getPhotoUri = async id => `file:///photos/${id}.jpg`;
  return device;
}

/** Renders the app and returns its device. */
export function openApp(server) {
  // Real responses and timers update state at any moment, so act() cannot wrap every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const device = createScreenDevice();
  render(
    // Supplies the insets that the native module would report.
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App device={device} settings={{ serverUrl: server.url }} />
    </SafeAreaProvider>,
  );
  return device;
}

/** Waits for an enabled button, and presses the last one with that name. */
export async function tapButton(name) {
  const buttons = await screen.findAllByRole('button', {
    name,
    disabled: false,
  });
  await userEvent.press(buttons.at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickValue(label, value) {
  if (Platform.OS === 'ios')
    fireEvent.press(await screen.findByLabelText(new RegExp(`^${label}: `)));
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function scanCode(code) {
  fireEvent(await screen.findByTestId('scanner'), 'code', code);
}

/** Fails unless `text` appears on the focused screen. */
export async function expectText(text) {
  const [element] = await screen.findAllByText(text);
  expect(element).toBeOnTheScreen();
}

export async function signIn(staff) {
  await fillField('Work e-mail', staff.authSubject);
  await fillField('Password', TEST_PASSWORD);
  await tapButton('Sign in');
  await expectText('My Issues');
}

export async function openVehicle(vehicle) {
  await fillField(
    'Phone, registration, battery serial or fob UID',
    vehicle.registration,
  );
  await tapButton('Search');
  await expectText('Unlock Battery');
}
