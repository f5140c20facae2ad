import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { StaffPreferences, Unit } from '@/domain/documents';
import { buildUnitQuery } from '@/domain/query';
import { compareLabels } from '@/domain/text';
import { useStaffUser } from '@/features/auth/use-session';
import { useLiveDocument, useLiveQuery } from '@/services/hooks/use-live-data';
import { useServices } from '@/services/services-context';

import { getStaffSelectionStore } from './staff-selection-store';
import { useUnits } from './use-units';

type Selection = Pick<StaffPreferences, 'unit_id' | 'service_point_id'>;

const EMPTY_SELECTION: Selection = { unit_id: null, service_point_id: null };

/** `selection` is null until the user's preferences have loaded on a new device. */
function useStaffSelection() {
  const services = useServices();
  const { id, org_id: orgId } = useStaffUser();
  const store = getStaffSelectionStore(services);
  const storedSelection = useStore(store).selection;
  const selection = storedSelection?.id === id && storedSelection.org_id === orgId ? storedSelection : null;
  const { data: preferences, error, retry } = useLiveDocument('staffPreferences', selection ? null : id);

  useEffect(() => {
    if (preferences === undefined) return;
    store.setState({ selection: { ...EMPTY_SELECTION, ...preferences, id, org_id: orgId } });
  }, [store, preferences, id, orgId]);

  function saveSelection(fields: Selection): void {
    const newSelection = { ...fields, id, org_id: orgId };
    store.setState({ selection: newSelection });
    services.device.playHaptic('selection');
    // This device already has the choice. A failed save only leaves the default for other devices unchanged.
    services.database.savePreferences(newSelection).catch(() => {});
  }

  return { selection, saveSelection, error, retry };
}

/** Returns the organisation's units by name and the chosen one, by default the first. Both are undefined while loading. */
export function useStaffUnit() {
  const { selection, saveSelection, ...preferences } = useStaffSelection();
  const { data, error, retry } = useUnits();
  const units = selection ? data : undefined;
  const unit = units?.find(({ id }) => id === selection?.unit_id) ?? units?.[0];
  return {
    units,
    unit,
    error: error ?? preferences.error,
    retry() {
      retry();
      preferences.retry();
    },
    selectUnit(unitId: string) {
      if (unitId !== unit?.id) saveSelection({ unit_id: unitId, service_point_id: null });
    },
  };
}

/**
 * Returns the unit's service points by label, inactive ones included, and the one that the user calls from. That is
 * the first active one until the user chooses, and undefined if the chosen one was deactivated: a silent fallback
 * would send customers to the wrong room.
 */
export function useStaffServicePoint(unit: Unit) {
  const store = getStaffSelectionStore(useServices());
  const { selection, saveSelection } = useStaffSelection();
  const { data, error, retry } = useLiveQuery(buildUnitQuery('servicePoints', { orgId: unit.org_id, unitId: unit.id }));
  const servicePoints = data && [...data].sort((first, second) => compareLabels(first.label, second.label));
  const selectedPoint =
    servicePoints?.find(({ id }) => id === selection?.service_point_id) ?? servicePoints?.find(({ active }) => active);

  // Stores the default, so that a service point added later cannot replace it.
  useEffect(() => {
    if (!selection || !selectedPoint || selectedPoint.id === selection.service_point_id) return;
    store.setState({ selection: { ...selection, unit_id: selectedPoint.unit_id, service_point_id: selectedPoint.id } });
  }, [store, selection, selectedPoint]);

  return {
    servicePoints,
    servicePoint: selectedPoint?.active ? selectedPoint : undefined,
    error,
    retry,
    selectServicePoint: (id: string) => saveSelection({ unit_id: unit.id, service_point_id: id }),
  };
}
