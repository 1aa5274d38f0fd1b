import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import App from './App';
import { applyDeviceLocales } from './locales';
import { camera } from './services/device/camera';
import { crashReporter } from './services/device/crashReporter';
import { crypto } from './services/device/crypto';
import DatePicker from './services/device/DatePicker';
import { deviceInfo } from './services/device/deviceInfo';
import { files } from './services/device/files';
import { gallery } from './services/device/gallery';
import { haptics } from './services/device/haptics';
import { images } from './services/device/images';
import { location } from './services/device/location';
import { map } from './services/device/map';
import { network } from './services/device/network';
import PdfViewer from './services/device/PdfViewer';
import { secureStorage } from './services/device/secureStorage';
import { sharing } from './services/device/sharing';
import { speech } from './services/device/speech';
import { sqlite } from './services/device/sqlite';
import { systemSettings } from './services/device/systemSettings';

const adapters = {
  camera,
  crashReporter,
  crypto,
  DatePicker,
  deviceInfo,
  files,
  gallery,
  haptics,
  images,
  location,
  map,
  network,
  PdfViewer,
  secureStorage,
  sharing,
  speech,
  sqlite,
  systemSettings,
};

const { apiUrl } = Constants.expoConfig.extra;
if (!apiUrl) {
  throw new Error('extra.apiUrl is undefined: set PINPROOF_API_URL when building the app');
}
if (!__DEV__ && !apiUrl.startsWith('https://')) {
  throw new Error(`extra.apiUrl is ${apiUrl}: a release build needs an https PINPROOF_API_URL`);
}

applyDeviceLocales(deviceInfo.listLocales());

const Root = () => <App adapters={adapters} apiUrl={apiUrl} />;

registerRootComponent(Root);
