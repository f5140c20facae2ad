import { setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioService } from './audio-service';
import { CHIME_SOURCE, playAudioSource } from './play-audio-source';

/** Deletes the files that a crash during playback left behind: they hold a customer's spoken name. */
function deleteStaleFiles(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn(`Could not delete ${directory.uri}`, error);
  }
}

export function createNativeAudioService(): AudioService {
  const directory = new Directory(Paths.cache, 'speech');
  let fileCount = 0;
  deleteStaleFiles(directory);

  return {
    async playChime(options) {
      // The mode also applies to the speech that follows, so a tablet announces with its silent switch on.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      await playAudioSource(CHIME_SOURCE, options);
    },

    // For a data: URI, expo-audio on iOS writes a file that it never deletes.
    async playWav(wavBase64, options) {
      fileCount += 1;
      const file = new File(directory, `${fileCount}.wav`);
      try {
        file.create({ intermediates: true, overwrite: true });
        file.write(wavBase64, { encoding: 'base64' });
        await playAudioSource({ uri: file.uri }, options);
      } finally {
        if (file.exists) file.delete();
      }
    },
  };
}
