import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LocaleProvider } from '@/components/locale-provider';
import { FocusScope } from '@/components/tv/focus-scope';
import { IdleTimeout } from '@/components/tv/idle-timeout';
import { TvDialog } from '@/components/tv/tv-dialog';
import { TvPressable } from '@/components/tv/tv-pressable';
import { useIsMotionReduced } from '@/components/tv/use-is-motion-reduced';
import { useBackHandler, useRemoteKeys } from '@/components/tv/use-remote-control';
import type { Language } from '@/domain/languages';
import { CallOverlay } from '@/features/announcements/call-overlay';
import { useStaffUser } from '@/features/auth/use-session';
import { SettingsPanel } from '@/features/display-settings/settings-panel';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { QueueBoard } from './board/queue-board';
import { DisplayStoreContext, useDisplayState, useIsCalling } from './display-context';
import { RestartBoundary } from './restart-boundary';
import { useDisplayRuntime } from './runtime/use-display-runtime';

interface DisplayScreenProps {
  unitId: string;
  /** Makes this a staff preview, which Back closes and which cannot change the unit or sign out. */
  onClosePreview?: () => void;
}

type Panel = 'settings' | 'leave';

function openUnitPicker(): void {
  // Replaced, not pushed: tvOS pops a pushed screen on Menu before the app sees the key.
  router.replace('/units');
}

/** Handles the remote while no panel is in view. Android TV sends key events only if some view has focus. */
function RemoteTarget({ onBack, onMenu }: { onBack: () => void; onMenu: () => void }) {
  const { t } = useLocale();
  const { formFactor } = useServices();
  useBackHandler(onBack);
  useRemoteKeys((key) => (key === 'menu' || key === 'long_select') && onMenu());
  if (formFactor !== 'tv') return null;
  return (
    <TvPressable
      aria-label={t('display.remoteHint')}
      hasPreferredFocus
      hasOutline={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

function LeaveDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useLocale();
  return (
    <TvDialog
      title={t('display.leave.title')}
      message={t('display.leave.message')}
      confirmLabel={t('display.leave.confirm')}
      cancelLabel={t('display.leave.cancel')}
      onConfirm={openUnitPicker}
      onCancel={onCancel}
    />
  );
}

function CurrentCall() {
  const announcement = useDisplayState((state) => state.currentAnnouncement);
  const pendingAnnouncements = useDisplayState((state) => state.pendingAnnouncements);
  const isMotionReduced = useIsMotionReduced();
  if (!announcement) return null;
  return (
    <CallOverlay
      key={announcement.id}
      announcement={announcement}
      pendingAnnouncements={pendingAnnouncements}
      isFlashing={!isMotionReduced}
    />
  );
}

/** The board, then Settings or a dialog, then the call. Panels are state and not routes, so calls play over them. */
function DisplayLayers({ onClosePreview, onTestCall }: { onClosePreview?: () => void; onTestCall: () => void }) {
  const [panel, setPanel] = useState<Panel | null>(null);
  const isCalling = useIsCalling();
  const openSettings = () => setPanel('settings');
  const closePanel = () => setPanel(null);

  function handleBack(): void {
    if (panel !== null) return;
    if (onClosePreview) onClosePreview();
    else if (!isCalling) setPanel('leave');
  }

  return (
    <>
      <FocusScope isActive={panel === null}>
        <View aria-hidden={panel !== null} style={styles.board}>
          <QueueBoard onOpenSettings={openSettings} onBack={onClosePreview} />
        </View>
      </FocusScope>
      <FocusScope isActive={panel === null || isCalling}>
        <RemoteTarget onBack={handleBack} onMenu={openSettings} />
      </FocusScope>
      {panel !== null && (
        <FocusScope isActive={!isCalling}>
          <IdleTimeout onIdle={closePanel}>
            {panel === 'leave' ? (
              <LeaveDialog onCancel={closePanel} />
            ) : (
              <SettingsPanel
                onClose={closePanel}
                onTestCall={onTestCall}
                onChangeUnit={onClosePreview ? undefined : openUnitPicker}
              />
            )}
          </IdleTimeout>
        </FocusScope>
      )}
      <CurrentCall />
    </>
  );
}

interface RunningDisplayProps extends DisplayScreenProps {
  onLanguageChange: (language: Language) => void;
}

function RunningDisplay({ unitId, onClosePreview, onLanguageChange }: RunningDisplayProps) {
  const { org_id: orgId } = useStaffUser();
  const { store, playTestCall } = useDisplayRuntime({ orgId, unitId, isPreview: onClosePreview !== undefined });
  const fallbackLanguage = useLocale().language;
  const language = useStore(store, (state) => state.settings?.language ?? fallbackLanguage);
  useEffect(() => onLanguageChange(language), [language, onLanguageChange]);
  return (
    <DisplayStoreContext value={store}>
      <LocaleProvider language={language}>
        <DisplayLayers onClosePreview={onClosePreview} onTestCall={playTestCall} />
      </LocaleProvider>
    </DisplayStoreContext>
  );
}

export function DisplayScreen(props: DisplayScreenProps) {
  const { device } = useServices();
  // The unit's language is also kept outside the boundary, so that the restart notice uses it.
  const [language, setLanguage] = useState(useLocale().language);
  useEffect(() => device.keepScreenAwake(), [device]);
  return (
    <LocaleProvider language={language}>
      <StatusBar hidden />
      <RestartBoundary key={props.unitId}>
        <RunningDisplay {...props} onLanguageChange={setLanguage} />
      </RestartBoundary>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({ board: { flex: 1 } });
