/** A SpeechService and an AudioService that finish at once. */
export function createFakeSpeechServices() {
  return {
    speech: { speakText: jest.fn(async () => {}) },
    audio: { playChime: jest.fn(async () => {}), playWav: jest.fn(async () => {}) },
  };
}
