import { useState } from 'react';

import { useServices } from '@/services/services-context';

/** Returns `existingId`, or a new id that lasts as long as the form, so that a retried create makes no duplicate. */
export function useDocumentId(existingId: string | undefined): string {
  const { device } = useServices();
  const [newId] = useState(() => device.createUuid());
  return existingId ?? newId;
}
