import { playSound, type AudioService } from './audio-service';

export function createBrowserAudioService(): AudioService {
  return { playSound };
}
