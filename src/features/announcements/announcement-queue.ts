import { shallow } from 'zustand/vanilla/shallow';

import { buildAnnouncement, type Announcement, type CallDetails } from '@/domain/announcement';
import type { DeviceConfig } from '@/domain/device-config';
import type { NamePrivacy, UnitSettings } from '@/domain/documents';
import { capPrivacy } from '@/domain/name-privacy';
import type { Services } from '@/services/services';

import { prepareSpeech } from './speech/prepare-speech';

/** An announcement with the id of its CallEvent. */
export type QueuedAnnouncement = Announcement & { id: string };

export interface AnnouncementState {
  currentAnnouncement: QueuedAnnouncement | null;
  pendingAnnouncements: QueuedAnnouncement[];
  /** Whether the last announcement's speech failed. */
  isAudioUnavailable: boolean;
}

interface AnnouncementQueueOptions {
  getSettings(): UnitSettings;
  getConfig(): DeviceConfig;
  onChange(changes: Partial<AnnouncementState>): void;
}

type IdentifiedCall = CallDetails & { id: string };

interface QueueEntry {
  call: IdentifiedCall;
  announcement: QueuedAnnouncement;
  onStart?(): void;
  speechRequest?: Parameters<typeof prepareSpeech>[1];
  speech?: ReturnType<typeof prepareSpeech>;
}

/** The call on screen. It ends when both `overlayTimer` and `speechController` are null. */
interface Playback {
  entry: QueueEntry;
  privacy: NamePrivacy;
  overlayTimer: ReturnType<typeof setTimeout> | null;
  speechController: AbortController | null;
}

export type AnnouncementQueue = ReturnType<typeof createAnnouncementQueue>;

/** Plays calls one at a time, in the order enqueued. An idle queue publishes a call before `enqueueCall` returns. */
export function createAnnouncementQueue(services: Services, options: AnnouncementQueueOptions) {
  const { getSettings, getConfig, onChange } = options;
  let pendingEntries: QueueEntry[] = [];
  let playback: Playback | null = null;

  const getPrivacy = () => capPrivacy(getConfig().privacy, getSettings().max_name_visibility);

  function buildQueuedAnnouncement(call: IdentifiedCall): QueuedAnnouncement {
    return { id: call.id, ...buildAnnouncement(call, getSettings(), getPrivacy()) };
  }

  function publishState(): void {
    onChange({
      currentAnnouncement: playback?.entry.announcement ?? null,
      pendingAnnouncements: pendingEntries.map((entry) => entry.announcement),
    });
  }

  /** Starts any neural request, unless the entry already has one for the same text and voice. */
  function prepareEntrySpeech(entry: QueueEntry): ReturnType<typeof prepareSpeech> {
    const { language, tts_engine: engine, voice_id: voiceId } = getSettings();
    const request = { text: entry.announcement.speechText, language, engine, voiceId };
    if (!entry.speech || !shallow(entry.speechRequest, request)) {
      entry.speechRequest = request;
      entry.speech = prepareSpeech(services, request);
    }
    return entry.speech;
  }

  async function playSpeech(current: Playback): Promise<void> {
    const controller = new AbortController();
    current.speechController?.abort();
    current.speechController = controller;
    const { volume, repeat } = getConfig();
    const hasAudio = await prepareEntrySpeech(current.entry).playSpeech({
      volume,
      repeatCount: repeat ?? getSettings().repeat,
      signal: controller.signal,
    });
    if (controller.signal.aborted) return;
    current.speechController = null;
    onChange({ isAudioUnavailable: !hasAudio });
    if (current.overlayTimer === null) playNextCall();
  }

  function startPlayback(entry: QueueEntry): Playback {
    const overlaySeconds = getConfig().overlay_seconds ?? getSettings().overlay_seconds;
    const current: Playback = { entry, privacy: getPrivacy(), overlayTimer: null, speechController: null };
    current.overlayTimer = setTimeout(() => {
      current.overlayTimer = null;
      if (current.speechController === null) playNextCall();
    }, overlaySeconds * 1000);
    return current;
  }

  function playNextCall(): void {
    const entry = pendingEntries.shift();
    playback = entry ? startPlayback(entry) : null;
    publishState();
    if (!playback) return;
    playback.entry.onStart?.();
    void playSpeech(playback);
  }

  function enqueueCall(call: IdentifiedCall, onStart?: () => void): void {
    const entry: QueueEntry = { call, onStart, announcement: buildQueuedAnnouncement(call) };
    pendingEntries.push(entry);
    if (!playback) return playNextCall();
    publishState();
    prepareEntrySpeech(entry);
  }

  /** The call on screen keeps its wording, unless a stricter privacy forbids it. Then its speech starts again. */
  function applyStricterPrivacy(current: Playback): void {
    if (capPrivacy(getPrivacy(), current.privacy) === current.privacy) return;
    const previousText = current.entry.announcement.speechText;
    current.privacy = getPrivacy();
    current.entry.announcement = buildQueuedAnnouncement(current.entry.call);
    const isSpeechObsolete = current.speechController && current.entry.announcement.speechText !== previousText;
    if (isSpeechObsolete) void playSpeech(current);
  }

  /** Applies changed unit settings or device settings to the calls in the queue. */
  function applySettings(): void {
    if (!playback) return;
    applyStricterPrivacy(playback);
    for (const entry of pendingEntries) {
      entry.announcement = buildQueuedAnnouncement(entry.call);
      prepareEntrySpeech(entry);
    }
    publishState();
  }

  function stopQueue(): void {
    if (playback?.overlayTimer) clearTimeout(playback.overlayTimer);
    playback?.speechController?.abort();
    playback = null;
    pendingEntries = [];
    publishState();
  }

  return {
    enqueueCall,
    applySettings,
    stopQueue,
    hasPendingCalls: () => pendingEntries.length > 0,
    hasCall: (id: string) => playback?.entry.call.id === id || pendingEntries.some((entry) => entry.call.id === id),
  };
}
