import type { Role } from '@/domain/documents';

export const SAMPLE_PASSWORD = 'beckon123';
export const CLINIC_ORG_ID = 'riverside-health';
export const EMPTY_ORG_ID = 'new-practice';
export const MAIN_UNIT_NAME = 'Riverside Clinic';

interface SampleLogin {
  org_id: string;
  email: string;
  role: Role;
  name: string;
}

/** Keyed by the value of a preview's `?login=` parameter. */
export const SAMPLE_LOGINS = {
  admin: { org_id: CLINIC_ORG_ID, email: 'admin@riverside.example', role: 'admin', name: 'Helena Costa' },
  operator: { org_id: CLINIC_ORG_ID, email: 'desk@riverside.example', role: 'operator', name: 'Sam Rivera' },
  display: { org_id: CLINIC_ORG_ID, email: 'tv@riverside.example', role: 'display', name: 'Lobby TV' },
  empty: { org_id: EMPTY_ORG_ID, email: 'owner@newpractice.example', role: 'admin', name: 'Noor Haddad' },
} satisfies Record<string, SampleLogin>;
