import { createRoot } from 'react-dom/client';
import App from '../../frontend/mobile/App';
import { browserDevice } from './device/browserDevice';

createRoot(document.getElementById('root')).render(
  <App device={browserDevice} settings={{ serverUrl: '/api' }} />,
);
