import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';
import type { Services } from '@/services/services';

import { CLINIC_ORG_ID, MAIN_UNIT_NAME, SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../seed/sample-logins';

/** Returns the shortcut's parameters and removes them from the URL, so that a reload does not apply them again. */
function consumeShortcutParams() {
  const url = new URL(window.location.href);
  const [login, email, password, unitId] = ['login', 'email', 'password', 'unit'].map((name) => {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  });
  if (login || email) window.history.replaceState(null, '', url);
  return { login, email, password, unitId };
}

async function findMainUnitId({ database }: Services): Promise<string | undefined> {
  const units = await database.readQuery({ collection: 'units', orgId: CLINIC_ORG_ID });
  return units.find((unit) => unit.name === MAIN_UNIT_NAME)?.id;
}

/** Signs in from the URL: `?login=operator` for a sample login, or `?email=…&password=…&unit=…` for any other. */
export async function applySignInShortcut(services: Services): Promise<void> {
  const { login, ...params } = consumeShortcutParams();
  const sampleLogin = Object.entries(SAMPLE_LOGINS).find(([name]) => name === login)?.[1];
  const email = sampleLogin?.email ?? params.email;
  if (!email) return;

  // The emulators have new users at each start, so a saved session is stale.
  services.storage.removeItem('session');
  await services.auth.signInWithPassword(email, params.password ?? SAMPLE_PASSWORD);

  const unitId = sampleLogin?.role === 'display' ? await findMainUnitId(services) : params.unitId;
  if (unitId) getDeviceConfigStore(services).updateConfig({ unit_id: unitId });
}
