import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { buildAnnouncement, SAMPLE_CALLS } from '@/domain/announcement';
import { deviceConfigSchema } from '@/domain/device-config';
import type { UnitSettings } from '@/domain/documents';
import { phraseTemplateSchema } from '@/domain/phrase-template';
import { prepareSpeech } from '@/features/announcements/speech/prepare-speech';
import { isolateText, useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { getDirectionMark } from './direction-mark';

/** The preview uses the privacy and volume of a TV whose own settings are untouched. */
const DEFAULT_DEVICE_CONFIG = deviceConfigSchema.parse({});

/** Shows and speaks a sample call with `settings`, through the same code as a TV. */
export function CallPreview({ settings }: { settings: UnitSettings }) {
  const { t } = useLocale();
  const services = useServices();
  const [playback, setPlayback] = useState<AbortController | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => () => playback?.abort(), [playback]);

  const { language, tts_engine: engine, voice_id: voiceId } = settings;
  const isTemplateValid = phraseTemplateSchema.safeParse(settings.phrase_template).success;
  const { speechText } = buildAnnouncement(SAMPLE_CALLS[language], settings, DEFAULT_DEVICE_CONFIG.privacy);

  async function playPreview(): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    setPlayback(controller);
    setHasFailed(false);
    const speech = prepareSpeech(services, { text: speechText, language, engine, voiceId });
    const wasSpoken = await speech.playSpeech({ volume: DEFAULT_DEVICE_CONFIG.volume, repeatCount: 1, signal });
    setHasFailed(!wasSpoken && !signal.aborted);
    setPlayback(null);
  }

  return (
    <>
      <View style={styles.card}>
        <Touchable
          aria-label={t(playback ? 'management.preview.stop' : 'management.preview.play')}
          disabled={!isTemplateValid && !playback}
          onPress={() => (playback ? playback.abort() : void playPreview())}
          style={styles.playButton}
        >
          <Icon name={playback ? 'stop' : 'play'} color="accentForeground" />
        </Touchable>
        <View style={styles.texts}>
          <AppText variant="caption">{t('management.preview.title')}</AppText>
          {isTemplateValid ? (
            <AppText weight="semibold">{`“${isolateText(getDirectionMark(language) + speechText)}”`}</AppText>
          ) : (
            <AppText color="textSecondary">{t('management.preview.invalid')}</AppText>
          )}
        </View>
      </View>
      {hasFailed && <Banner tone="warning" message={t('management.preview.failed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  playButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  texts: { flex: 1 },
});
