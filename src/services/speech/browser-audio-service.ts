import type { AudioService } from './audio-service';
import { CHIME_SOURCE, playAudioSource } from './play-audio-source';

/**
 * Rejects if the autoplay policy blocks sound, which expo-audio does not report. A blocked play() rejects with
 * NotAllowedError; an allowed one is interrupted by pause() and rejects with AbortError.
 */
async function requireAutoplayPermission(): Promise<void> {
  const probe = new Audio();
  const playback = probe.play();
  probe.pause();
  await playback.catch((error: DOMException) => {
    if (error.name === 'NotAllowedError') throw error;
  });
}

export function createBrowserAudioService(): AudioService {
  return {
    async playChime(options) {
      await requireAutoplayPermission();
      await playAudioSource(CHIME_SOURCE, options);
    },

    async playWav(wavBase64, options) {
      await requireAutoplayPermission();
      const bytes = Uint8Array.from(atob(wavBase64), (character) => character.charCodeAt(0));
      const uri = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
      try {
        await playAudioSource({ uri }, options);
      } finally {
        URL.revokeObjectURL(uri);
      }
    },
  };
}
