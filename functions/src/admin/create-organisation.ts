import { randomUUID } from 'node:crypto';

import { defineString } from 'firebase-functions/params';

import { AppError } from '@/domain/app-error';

import { defineCallable } from '../shared/define-callable';
import { getDatabase } from '../shared/firebase';
import { createInTransaction, readInTransaction } from '../shared/transactions';
import { isListedCreator } from './creator-emails';

const creatorEmails = defineString('ORGANISATION_CREATOR_EMAILS', {
  default: '',
  description: 'Comma-separated emails that may create an organisation, or * for any verified email.',
});

export const createOrganisation = defineCallable('createOrganisation', async ({ name }, account) => {
  const { uid, email } = account;
  if (!email || !account.isEmailVerified) {
    throw new AppError('email_not_verified', 'createOrganisation requires email_verified=true in the ID token');
  }
  if (!isListedCreator(email, creatorEmails.value())) {
    throw new AppError('organisation_creation_not_allowed', `The email of uid=${uid} is not in ${creatorEmails.name}`);
  }

  return getDatabase().runTransaction(async (transaction) => {
    const staffUser = await readInTransaction(transaction, 'staffUsers', uid);
    if (staffUser) {
      // A retry after a lost response finds the organisation that the first attempt created.
      const organisation = await readInTransaction(transaction, 'organisations', staffUser.org_id);
      if (organisation?.owner_id === uid) return { org_id: organisation.id };
      throw new AppError('staff_of_other_organisation', `uid=${uid} already has a StaffUser`);
    }

    const orgId = randomUUID();
    createInTransaction(transaction, 'organisations', {
      id: orgId,
      org_id: orgId,
      name,
      owner_id: uid,
      created_at: Date.now(),
    });
    createInTransaction(transaction, 'staffUsers', { id: uid, org_id: orgId, email, role: 'admin' });
    return { org_id: orgId };
  });
});
