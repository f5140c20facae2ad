// Neither package ships type declarations. These cover what the engine uses.

declare module 'piper-phonemize' {
  /** Returns eSpeak's IPA for each sentence of `text`. */
  export function phonemizeToString(text: string, voice: string): string[] | null;
}

declare module 'sherpa-onnx-node' {
  interface OfflineTtsConfig {
    model: {
      vits: { model: string; tokens: string; noiseScale: number; noiseScaleW: number; lengthScale: number };
      numThreads: number;
    };
    maxNumSentences: number;
  }

  interface GenerationConfig {
    sid: number;
    speed: number;
    silenceScale: number;
    phonemeCodepoints: number[][];
  }

  export class OfflineTts {
    static createAsync(config: OfflineTtsConfig): Promise<OfflineTts>;
    generateAsync(request: {
      text: string;
      generationConfig: GenerationConfig;
    }): Promise<{ samples: Float32Array; sampleRate: number }>;
  }
}
