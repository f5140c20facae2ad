import { playSound, type AudioService } from './audio-service';

export function createNativeAudioService(): AudioService {
  return { playSound };
}
