import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { OptionSheet } from '@/components/option-sheet';
import { TabScreen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/state-views';
import { Touchable } from '@/components/touchable';
import type { Unit } from '@/domain/documents';
import { useStaffUser } from '@/features/auth/use-session';
import { useUnitConnection } from '@/features/connection/use-unit-connection';
import { useLocale } from '@/i18n';
import { radii, spacing } from '@/theme';

import { CONNECTION_COLORS } from './connection-colors';
import { useStaffUnit } from './use-staff-unit';

interface UnitTabScreenProps {
  title: string;
  accessory?: (unit: Unit) => ReactNode;
  /** Mounted again when the unit changes. */
  children: (unit: Unit) => ReactNode;
}

/** Extends the one-line subtitle to a full touch target. */
const SUBTITLE_HIT_SLOP = { top: 20, bottom: 8 };

function NoUnitsState() {
  const { t } = useLocale();
  const isAdmin = useStaffUser().role === 'admin';
  return (
    <EmptyState
      icon="business-outline"
      title={t('queue.unit.emptyTitle')}
      message={t(isAdmin ? 'queue.unit.emptyAdmin' : 'queue.unit.emptyOperator')}
    >
      {isAdmin && <Button label={t('queue.openManage')} onPress={() => router.navigate('/manage')} />}
    </EmptyState>
  );
}

interface LoadedScreenProps extends UnitTabScreenProps {
  unit: Unit;
  units: Unit[];
  onSelectUnit: (unitId: string) => void;
}

function LoadedScreen({ title, accessory, children, unit, units, onSelectUnit }: LoadedScreenProps) {
  const { t } = useLocale();
  const connection = useUnitConnection(unit.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unitText = `${unit.name} · ${t(`common.connection.${connection}`)}`;

  const subtitle = (
    <Touchable
      aria-label={t('queue.unit.change', { unit: unitText })}
      hitSlop={SUBTITLE_HIT_SLOP}
      style={styles.subtitle}
      onPress={() => setIsSheetOpen(true)}
    >
      <View style={[styles.dot, { backgroundColor: CONNECTION_COLORS[connection] }]} />
      <AppText variant="caption" numberOfLines={1} style={styles.unitName}>
        {unit.name}
      </AppText>
      {units.length > 1 && <Icon name="chevron-down" size={14} color="textSecondary" />}
    </Touchable>
  );

  return (
    <TabScreen title={title} subtitle={subtitle} accessory={accessory?.(unit)}>
      {connection !== 'live' && (
        <View style={styles.banner}>
          <Banner
            tone={connection === 'offline' ? 'error' : 'warning'}
            icon="cloud-offline"
            message={t(`queue.unit.${connection}`)}
          />
        </View>
      )}
      <Fragment key={unit.id}>{children(unit)}</Fragment>
      {isSheetOpen && (
        <OptionSheet
          title={t('queue.unit.choose')}
          options={units.map(({ id, name, city }) => ({ value: id, label: name, description: city }))}
          value={unit.id}
          onSelect={onSelectUnit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}

/** A tab about the user's chosen unit, with the unit switcher, the connection state and the states without a unit. */
export function UnitTabScreen(props: UnitTabScreenProps) {
  const { units, unit, error, retry, selectUnit } = useStaffUnit();
  if (units && unit) return <LoadedScreen {...props} unit={unit} units={units} onSelectUnit={selectUnit} />;
  return (
    <TabScreen title={props.title}>
      {units && <NoUnitsState />}
      {!units && (error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />)}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', maxWidth: '100%', gap: spacing.xs },
  dot: { width: 8, height: 8, marginEnd: 2, borderRadius: radii.pill },
  unitName: { flexShrink: 1 },
  banner: { paddingBottom: spacing.md },
});
