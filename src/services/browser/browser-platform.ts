import { browserLocalPersistence } from 'firebase/auth';

import { deviceService } from '../device';
import { browserFileExport } from '../file-export/browser-file-export';
import type { AppPlatform } from '../platform';
import { absentRemoteControl } from '../remote-control';
import { createBrowserAudioService } from '../speech/browser-audio-service';
import { createSpeechService } from '../speech/speech-service';
import { createSqliteService } from '../sqlite/sqlite-service';

function preventUnload(): () => void {
  const askBeforeUnload = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', askBeforeUnload);
  return () => window.removeEventListener('beforeunload', askBeforeUnload);
}

export function createBrowserPlatform(): AppPlatform {
  return {
    services: {
      formFactor: 'touch',
      storage: window.localStorage,
      sqlite: createSqliteService(),
      speech: createSpeechService(),
      audio: createBrowserAudioService(),
      remoteControl: absentRemoteControl,
      device: { ...deviceService, preventUnload },
      fileExport: browserFileExport,
    },
    authPersistence: browserLocalPersistence,
  };
}
