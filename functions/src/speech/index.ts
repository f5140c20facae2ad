export { listVoices } from './list-voices';
export { neuralSpeech } from './neural-speech';
