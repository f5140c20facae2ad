/** A SpeechService and an AudioService that finish at once. */
export function createFakeSpeechServices() {
  return {
    speech: { speakText: jest.fn(async () => {}) },
    audio: { playSound: jest.fn(async () => {}) },
  };
}
