import { browserLocalPersistence } from 'firebase/auth';

import { deviceService } from '../device';
import { browserFileExport } from '../file-export/browser-file-export';
import type { AppPlatform } from '../platform';
import { absentRemoteControl } from '../remote-control';
import { createBrowserAudioService } from '../speech/browser-audio-service';
import { createSpeechService } from '../speech/speech-service';
import { createSqliteService } from '../sqlite/sqlite-service';

// The router handles the browser's Back by resetting its state, which no `beforeRemove` listener of a nested stack
// can prevent. The Navigation API cancels the traversal itself; a browser without it guards only the unload.
function guardPageExit(confirmLeave: (leave: () => void) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  function interceptTraversal(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    const { key } = event.destination;
    confirmLeave(() => {
      controller.abort();
      window.navigation.traverseTo(key);
    });
  }
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener('navigate', interceptTraversal, { signal });
  return () => controller.abort();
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
      device: { ...deviceService, guardPageExit },
      fileExport: browserFileExport,
    },
    authPersistence: browserLocalPersistence,
  };
}
