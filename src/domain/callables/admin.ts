import { z } from 'zod';

import { NAME_PRIVACIES, overlaySecondsSchema, repeatSchema, ROLES } from '../documents';
import { buildTextSchema, emailSchema, idSchema } from '../input-schemas';
import { LANGUAGES } from '../languages';
import { phraseTemplateSchema } from '../phrase-template';
import { normalizeTicketCode } from '../ticket-code';
import { isValidTimezone } from '../unit-time';
import type { Contract } from './contract';

export const NAME_RETENTION_DAYS = [1, 30, 90] as const;

const MAX_NAME_LENGTH = 60;
const MAX_SERVICE_POINT_LABEL_LENGTH = 30;
const MAX_PRIORITY_OFFSET_MINUTES = 240;
const MAX_CATALOG_ID_LENGTH = 100;

export const organisationNameSchema = buildTextSchema(MAX_NAME_LENGTH).min(1);

/** Three letters leave five digits of an 8-character ticket code to the daily counter. */
const codePrefixSchema = z
  .string()
  .overwrite(normalizeTicketCode)
  .refine((prefix) => /^[A-Z]{0,3}$/.test(prefix), {
    params: { messageKey: 'management.unit.invalidPrefix' },
  });

export const unitFieldsSchema = z.object({
  name: buildTextSchema(MAX_NAME_LENGTH).min(1),
  city: buildTextSchema(MAX_NAME_LENGTH),
  timezone: z.string().refine(isValidTimezone),
  code_prefix: codePrefixSchema,
  priority_offset_minutes: z.int().min(0).max(MAX_PRIORITY_OFFSET_MINUTES),
});

export const servicePointFieldsSchema = z.object({
  label: buildTextSchema(MAX_SERVICE_POINT_LABEL_LENGTH).min(1),
  kind: z.enum(['room', 'counter']),
  active: z.boolean(),
});

export const unitSettingsFieldsSchema = z.object({
  call_mode: z.enum(['name', 'code']),
  phrase_template: phraseTemplateSchema,
  tts_engine: z.enum(['native', 'neural']),
  voice_id: z.string().max(MAX_CATALOG_ID_LENGTH),
  language: z.enum(LANGUAGES),
  overlay_seconds: overlaySecondsSchema,
  repeat: repeatSchema,
  max_name_visibility: z.enum(NAME_PRIVACIES),
  news_feed_id: z.string().max(MAX_CATALOG_ID_LENGTH).nullable(),
});

export const invitationSchema = z.object({
  email: emailSchema,
  name: buildTextSchema(MAX_NAME_LENGTH).default(''),
  role: z.enum(ROLES),
});

const emptyOutputSchema = z.object({});

export const adminContracts = {
  createOrganisation: {
    access: 'account',
    input: z.object({ name: organisationNameSchema }),
    output: z.object({ org_id: z.string() }),
  },
  /** Changes only the given fields. A null `name_retention_days` keeps names indefinitely. */
  saveOrganisation: {
    access: 'admin',
    input: z
      .object({ name: organisationNameSchema, name_retention_days: z.literal(NAME_RETENTION_DAYS).nullable() })
      .partial(),
    output: emptyOutputSchema,
  },
  /** The client chooses `unit_id`, so a retried create is an update. `initial_language` applies only to a create. */
  saveUnit: {
    access: 'admin',
    input: unitFieldsSchema.extend({ unit_id: idSchema, initial_language: z.enum(LANGUAGES).optional() }),
    output: emptyOutputSchema,
  },
  /** The client chooses `service_point_id`, so a retried create is an update. */
  saveServicePoint: {
    access: 'admin',
    input: servicePointFieldsSchema.extend({ service_point_id: idSchema, unit_id: idSchema }),
    output: emptyOutputSchema,
  },
  /** Changes only the given fields. */
  saveUnitSettings: {
    access: 'admin',
    input: unitSettingsFieldsSchema.partial().extend({ unit_id: idSchema }),
    output: emptyOutputSchema,
  },
  /**
   * When `needs_password` is true, the caller sends the password-reset email that serves as the invitation. A retry
   * with the same `request_id` and `email` succeeds, and updates `name` and `role`.
   */
  inviteStaffUser: {
    access: 'admin',
    input: invitationSchema.extend({ request_id: z.uuid() }),
    output: z.object({ user_id: z.string(), needs_password: z.boolean() }),
  },
  updateStaffRole: {
    access: 'admin',
    input: z.object({ user_id: idSchema, role: z.enum(ROLES) }),
    output: emptyOutputSchema,
  },
  removeStaffUser: {
    access: 'admin',
    input: z.object({ user_id: idSchema, remove_paired_displays: z.boolean().default(false) }),
    output: emptyOutputSchema,
  },
  /** `display_id` is a paired display's StaffUser id, or the `device_id` of any display's heartbeat. */
  removeDisplay: {
    access: 'admin',
    input: z.object({ display_id: idSchema }),
    output: emptyOutputSchema,
  },
} satisfies Record<string, Contract>;

export type AdminErrorReason =
  | 'email_not_verified'
  | 'organisation_creation_not_allowed'
  | 'already_staff'
  | 'staff_of_other_organisation'
  | 'owner_protected'
  | 'duplicate_service_point_label'
  | 'service_point_has_waiting_tickets';
