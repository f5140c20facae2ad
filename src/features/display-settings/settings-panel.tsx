import { useState } from 'react';
import { View } from 'react-native';

import { FocusScope } from '@/components/tv/focus-scope';
import { createTvStyles, useTvCanvas } from '@/components/tv/tv-canvas';
import { TvHeader, TvScreen, useContentSize } from '@/components/tv/tv-screen';
import { TvScrollView } from '@/components/tv/tv-scroll-view';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useBackHandler } from '@/components/tv/use-remote-control';
import { useDisplayState } from '@/features/display/display-context';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { DeviceConfigRows } from './device-config-rows';
import { SettingRow } from './setting-row';
import { CallPreviewCard, DashboardCard } from './settings-cards';
import { SignOutDialog } from './sign-out-dialog';

interface SettingsPanelProps {
  onClose: () => void;
  onTestCall: () => void;
  /** Without it, as in a staff preview, "Change unit" and "Sign out" are left out. */
  onChangeUnit?: () => void;
}

const SIDE_WIDTH = 600;

function SettingsContent({
  onClose,
  onTestCall,
  onChangeUnit,
  onSignOut,
}: SettingsPanelProps & { onSignOut: () => void }) {
  const { t } = useLocale();
  const { isCompact } = useTvCanvas();
  const { width, isNarrow } = useContentSize();
  const styles = useStyles();
  const isTv = useServices().formFactor === 'tv';
  const unitName = useDisplayState((state) => state.unit?.name);
  const settings = useDisplayState((state) => state.settings);
  useBackHandler(onClose);

  const rows = (
    <>
      <DeviceConfigRows />
      <SettingRow icon="megaphone-outline" label={t('settings.testCall')} onPress={onTestCall}>
        <TvIcon name="play" size={32} color="accent" />
      </SettingRow>
      {onChangeUnit && (
        <>
          <SettingRow icon="business-outline" label={t('settings.changeUnit')} onPress={onChangeUnit}>
            <TvText color="textSecondary" numberOfLines={1} style={styles.unitName}>
              {unitName}
            </TvText>
          </SettingRow>
          <SettingRow icon="log-out-outline" label={t('common.signOut')} isDestructive onPress={onSignOut} />
        </>
      )}
    </>
  );
  const cards = settings && (
    <>
      <CallPreviewCard settings={settings} width={isCompact ? width : SIDE_WIDTH} />
      <DashboardCard settings={settings} />
    </>
  );

  return (
    <TvScreen>
      <TvHeader title={t('settings.title')} onBack={isTv ? undefined : onClose}>
        {isTv && !isNarrow && (
          <TvText size={28} color="textSecondary">
            {t('settings.backHint')}
          </TvText>
        )}
      </TvHeader>
      {isCompact ? (
        <TvScrollView style={styles.body} contentContainerStyle={styles.list}>
          {rows}
          {cards}
        </TvScrollView>
      ) : (
        <View style={[styles.body, styles.columns]}>
          <View style={[styles.list, styles.rows]}>{rows}</View>
          <View style={[styles.list, styles.side]}>{cards}</View>
        </View>
      )}
    </TvScreen>
  );
}

export function SettingsPanel(props: SettingsPanelProps) {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <FocusScope isActive={!isSignOutOpen}>
        <SettingsContent {...props} onSignOut={() => setIsSignOutOpen(true)} />
      </FocusScope>
      {isSignOutOpen && <SignOutDialog onCancel={() => setIsSignOutOpen(false)} />}
    </>
  );
}

const useStyles = createTvStyles({
  body: { flex: 1, marginTop: 28 },
  columns: { flexDirection: 'row', gap: 40 },
  list: { gap: 14 },
  rows: { flex: 1 },
  side: { width: SIDE_WIDTH },
  unitName: { flexShrink: 1 },
});
