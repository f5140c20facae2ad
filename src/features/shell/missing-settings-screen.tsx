import { View } from 'react-native';

import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvEmptyState } from '@/components/tv/tv-empty-state';
import { TvHeader, TvScreen } from '@/components/tv/tv-screen';
import { TvText } from '@/components/tv/tv-text';
import { useLocale } from '@/i18n';
import { colors, tvRadii } from '@/theme';

/** Drawn on the TV canvas, which scales to every device that a build can run on. */
export function MissingSettingsScreen({ missingNames }: { missingNames: string[] }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <TvScreen>
      <TvHeader title={t('common.appName')} />
      <TvEmptyState
        icon="construct-outline"
        title={t('common.missingSettings.title')}
        message={t('common.missingSettings.message')}
      >
        {missingNames.map((name) => (
          <View key={name} style={styles.chip}>
            <TvText weight="semibold" color="accent">
              {name}
            </TvText>
          </View>
        ))}
      </TvEmptyState>
    </TvScreen>
  );
}

const useStyles = createTvStyles({
  chip: { paddingHorizontal: 32, paddingVertical: 16, borderRadius: tvRadii.card, backgroundColor: colors.surface },
});
