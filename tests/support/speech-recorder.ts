/**
 * Runs in the page. Replaces the browser's speech engine, which has no voices in headless Chromium, with one that
 * records each utterance in `window.speechRecorder.utterances` and ends it after `durationMs`.
 * Set `window.speechRecorder.mode` to `silent` (no callback) or `error` to simulate a failing engine.
 */
export function installSpeechRecorder() {
  const recorder = { utterances: [], mode: 'normal', durationMs: 200 };
  const voices = ['en-US', 'es-ES', 'pt-BR', 'fr-FR', 'it-IT', 'ar-SA'].map((lang) => ({
    voiceURI: lang,
    name: lang,
    lang,
  }));
  let current = null;
  const engine = {
    getVoices: () => voices,
    speak(utterance) {
      const { text, lang: language, volume } = utterance;
      const record = { text, language, volume, startedAtMs: Date.now(), endedAtMs: null };
      recorder.utterances.push(record);
      if (recorder.mode === 'silent') return;
      if (recorder.mode === 'error') return utterance.onerror?.(new Event('error'));
      utterance.onstart?.(new Event('start'));
      current = setTimeout(() => {
        record.endedAtMs = Date.now();
        utterance.onend?.(new Event('end'));
      }, recorder.durationMs);
    },
    cancel: () => clearTimeout(current),
  };
  window.speechRecorder = recorder;
  window.SpeechSynthesisUtterance = function SpeechSynthesisUtterance() {};
  Object.defineProperty(window, 'speechSynthesis', { value: engine });
}

export function getUtterances(page) {
  return page.evaluate(() => window.speechRecorder.utterances);
}

export async function getSpokenTexts(page) {
  return (await getUtterances(page)).map((utterance) => utterance.text);
}
