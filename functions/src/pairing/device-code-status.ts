import { defineCallable } from '../shared/define-callable';
import { readDocument } from '../shared/documents';
import { getAdminAuth } from '../shared/firebase';
import { getDeviceCodeRef, hashDeviceSecret, isExpired } from './device-codes';

export const deviceCodeStatus = defineCallable('deviceCodeStatus', async (input) => {
  const deviceCode = (await getDeviceCodeRef(input.code).get()).data();
  // A wrong secret gets the same response as an unknown code, so this function reveals no code that is in use.
  if (deviceCode?.secret_hash !== hashDeviceSecret(input.device_secret) || isExpired(deviceCode)) {
    return { status: 'expired' };
  }
  if (!deviceCode.approval) return { status: 'pending' };

  const { user_id, unit_id } = deviceCode.approval;
  const staffUser = await readDocument('staffUsers', user_id);
  if (staffUser?.role !== 'display') return { status: 'expired' };
  return { status: 'approved', custom_token: await getAdminAuth().createCustomToken(user_id), user_id, unit_id };
});
