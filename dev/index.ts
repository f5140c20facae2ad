import { Platform } from 'react-native';

import { startBrowserPreview } from './preview/start-browser-preview';
import { startDevicePreview } from './preview/start-device-preview';

if (Platform.OS === 'web') void startBrowserPreview();
else startDevicePreview();
