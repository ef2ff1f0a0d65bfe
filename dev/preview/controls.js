// The workbench and the phone are separate documents that share these switches through localStorage.

const DEFAULT_CONTROLS = {
  network: 'online',
  camera: 'simulated',
  location: 'allowed',
};

export const scanChannel = new BroadcastChannel('scanned-code');

export function getControl(name) {
  return localStorage.getItem(`control:${name}`) ?? DEFAULT_CONTROLS[name];
}

export function setControl(name, value) {
  localStorage.setItem(`control:${name}`, value);
}
