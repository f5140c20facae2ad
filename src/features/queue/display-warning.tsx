import { Banner } from '@/components/banner';
import type { Unit } from '@/domain/documents';
import { buildUnitQuery } from '@/domain/query';
import { useServerNow } from '@/features/connection/server-clock';
import { useUnitConnection } from '@/features/connection/use-unit-connection';
import { useLocale } from '@/i18n';
import { useLiveQuery } from '@/services/hooks/use-live-data';

import { getDisplayProblem } from './display-health';

const CHECK_INTERVAL_MS = 10_000;

/** Warns when a display of `unit` is offline or has no audio. */
export function DisplayWarning({ unit }: { unit: Unit }) {
  const { t } = useLocale();
  const nowMs = useServerNow(CHECK_INTERVAL_MS);
  const { data: heartbeats } = useLiveQuery(
    buildUnitQuery('displayHeartbeats', { orgId: unit.org_id, unitId: unit.id }),
  );
  // Without a connection of its own, this device receives no heartbeats and would report the display as offline.
  const isLive = useUnitConnection(unit.id) === 'live';
  const problem = isLive && heartbeats ? getDisplayProblem(heartbeats, nowMs) : null;
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      icon={problem === 'no_audio' ? 'volume-mute' : 'tv'}
      message={t(`queue.display.${problem}`)}
    />
  );
}
