import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { deviceService } from '../device';
import { nativeFileExport } from '../file-export/native-file-export';
import type { AppPlatform } from '../platform';
import { createNativeAudioService } from '../speech/native-audio-service';
import { createSpeechService } from '../speech/speech-service';
import { createSqliteService } from '../sqlite/sqlite-service';
import { createNativeRemoteControl } from './native-remote-control';
import { secureStorage } from './secure-storage';

export function createNativePlatform(): AppPlatform {
  return {
    services: {
      formFactor: Platform.isTV ? 'tv' : 'touch',
      storage: secureStorage,
      sqlite: createSqliteService(),
      speech: createSpeechService(),
      audio: createNativeAudioService(),
      remoteControl: createNativeRemoteControl(),
      device: deviceService,
      fileExport: nativeFileExport,
    },
    authPersistence: getReactNativePersistence({
      getItem: async (key) => secureStorage.getItem(key),
      setItem: async (key, value) => secureStorage.setItem(key, value),
      removeItem: async (key) => secureStorage.removeItem(key),
    }),
  };
}
