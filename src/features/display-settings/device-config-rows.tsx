import { NAME_PRIVACIES } from '@/domain/documents';
import { capPrivacy } from '@/domain/name-privacy';
import { useDisplayState } from '@/features/display/display-context';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { getDeviceConfigStore, useDeviceConfig } from './device-config-store';
import { ToggleRow } from './setting-row';
import { StepperRow } from './stepper-row';

const MAX_VOLUME = 100;
const VOLUME_STEP = 5;
const VOLUME_OPTIONS = Array.from({ length: MAX_VOLUME / VOLUME_STEP + 1 }, (_, index) => index * VOLUME_STEP);
// Null follows the unit's setting.
const REPEAT_OPTIONS = [null, 1, 2, 3];
const OVERLAY_SECONDS_OPTIONS = [null, 5, 10, 15, 20, 25, 30];

/** The settings that this device stores. Each change is saved at once. */
export function DeviceConfigRows() {
  const { t } = useLocale();
  const { updateConfig } = getDeviceConfigStore(useServices());
  const config = useDeviceConfig((state) => state);
  const settings = useDisplayState((state) => state.settings);
  const maxVisibility = settings?.max_name_visibility ?? 'full';
  const privacy = capPrivacy(config.privacy, maxVisibility);

  function formatOverride(
    key: 'settings.repeatCount' | 'common.seconds',
    override: number | null,
    unitValue?: number,
  ): string {
    if (override !== null) return t(key, { value: override });
    return t('settings.unitDefault', { value: unitValue === undefined ? '…' : t(key, { value: unitValue }) });
  }

  return (
    <>
      <StepperRow
        icon="volume-high-outline"
        label={t('settings.volume')}
        options={VOLUME_OPTIONS}
        value={config.volume}
        valueText={String(config.volume)}
        meterRatio={config.volume / MAX_VOLUME}
        hasPreferredFocus
        onChange={(volume) => updateConfig({ volume })}
      />
      <StepperRow
        icon="repeat-outline"
        label={t('settings.repeat')}
        options={REPEAT_OPTIONS}
        value={config.repeat}
        valueText={formatOverride('settings.repeatCount', config.repeat, settings?.repeat)}
        onChange={(repeat) => updateConfig({ repeat })}
      />
      <StepperRow
        icon="timer-outline"
        label={t('settings.overlayDuration')}
        options={OVERLAY_SECONDS_OPTIONS}
        value={config.overlay_seconds}
        valueText={formatOverride('common.seconds', config.overlay_seconds, settings?.overlay_seconds)}
        onChange={(seconds) => updateConfig({ overlay_seconds: seconds })}
      />
      <ToggleRow
        icon="newspaper-outline"
        label={t('settings.news')}
        isOn={config.news_enabled}
        onChange={(isOn) => updateConfig({ news_enabled: isOn })}
      />
      <StepperRow
        icon="eye-off-outline"
        label={t('settings.privacy')}
        options={NAME_PRIVACIES.slice(NAME_PRIVACIES.indexOf(maxVisibility))}
        value={privacy}
        valueText={t(`common.privacy.${privacy}`)}
        onChange={(value) => updateConfig({ privacy: value })}
      />
      <ToggleRow
        icon="text-outline"
        label={t('settings.largeText')}
        isOn={config.large_text}
        onChange={(isOn) => updateConfig({ large_text: isOn })}
      />
    </>
  );
}
