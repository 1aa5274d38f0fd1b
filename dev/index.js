import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import App from '../App';
import { applyDeviceLocales } from '../locales';
import { crypto } from '../services/device/crypto';
import { deviceInfo } from '../services/device/deviceInfo';
import { haptics } from '../services/device/haptics';
import { images } from '../services/device/images';
import { network } from '../services/device/network';
import { sqlite } from '../services/device/sqlite';
import { camera, cameraControls } from './adapters/camera';
import { crashReporter } from './adapters/crashReporter';
import DatePicker from './adapters/DatePicker';
import { files } from './adapters/files';
import { gallery, galleryControls } from './adapters/gallery';
import { location } from './adapters/location';
import { map } from './adapters/map';
import PdfViewer from './adapters/PdfViewer';
import { secureStorage } from './adapters/secureStorage';
import { sharing } from './adapters/sharing';
import { speech, speechControls } from './adapters/speech';
import { systemSettings } from './adapters/systemSettings';
import { emulateFontScale } from './emulateFontScale';
import { suppressEmulatedClicks } from './suppressEmulatedClicks';

const nativeAdapters = { crypto, deviceInfo, haptics, images, network, sqlite };

// These replace the adapters whose libraries do not run in a browser.
const fakeAdapters = {
  camera,
  crashReporter,
  DatePicker,
  files,
  gallery,
  location,
  map,
  PdfViewer,
  secureStorage,
  sharing,
  speech,
  systemSettings,
};

const adapters = { ...nativeAdapters, ...fakeAdapters };

const searchParams = new URLSearchParams(window.location.search);
const apiUrl = searchParams.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;

if (searchParams.has('fontScale')) emulateFontScale(Number(searchParams.get('fontScale')));

// For the browser console and end-to-end tests.
window.pinproof = { camera: cameraControls, gallery: galleryControls, speech: speechControls };

suppressEmulatedClicks();
applyDeviceLocales(deviceInfo.listLocales());

const Root = () => <App adapters={adapters} apiUrl={apiUrl} />;

registerRootComponent(Root);
