import { z } from 'zod';

import { DEFAULT_LANGUAGE, LANGUAGES } from './languages';
import { isValidTimezone } from './unit-time';

export const ROLES = ['admin', 'operator', 'display'] as const;
export type Role = (typeof ROLES)[number];

export const TICKET_STATUSES = ['waiting', 'called', 'in_service', 'done', 'no_show', 'cancelled'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** Ordered from the most to the least revealing. */
export const NAME_PRIVACIES = ['full', 'initial', 'code'] as const;
export type NamePrivacy = (typeof NAME_PRIVACIES)[number];

export const repeatSchema = z.int().min(1).max(3);
export const overlaySecondsSchema = z.int().min(5).max(30);

const firestoreTimestampSchema = z.custom<{ toMillis(): number }>(
  (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Parses a Firestore Timestamp, or its cached form, to epoch milliseconds. Every `*_at` field is one. */
const timestampSchema = z.union([z.number(), firestoreTimestampSchema.transform((value) => value.toMillis())]);
const optionalTimestampSchema = timestampSchema.nullable().default(null);
const optionalTextSchema = z.string().nullable().default(null);

const organisationFields = { id: z.string(), org_id: z.string() };
const unitFields = { ...organisationFields, unit_id: z.string() };

/** The schema of each collection that clients read. `id` is the document id and is not stored as a field. */
export const documentSchemas = {
  organisations: z.object({
    ...organisationFields,
    name: z.string(),
    owner_id: z.string(),
    created_at: timestampSchema,
    name_retention_days: z.int().positive().nullable().default(null),
  }),
  staffUsers: z.object({
    ...organisationFields,
    // Empty for a paired display.
    email: z.string(),
    role: z.enum(ROLES),
    name: z.string().default(''),
    approved_by: optionalTextSchema,
    // The `request_id` of the invitation that created this StaffUser, if one did.
    invitation_request_id: z.string().optional(),
  }),
  staffPreferences: z.object({
    ...organisationFields,
    unit_id: optionalTextSchema,
    service_point_id: optionalTextSchema,
  }),
  units: z.object({
    ...organisationFields,
    name: z.string(),
    city: z.string().default(''),
    timezone: z.string().refine(isValidTimezone).catch('UTC'),
  }),
  servicePoints: z.object({
    ...unitFields,
    label: z.string(),
    kind: z.enum(['room', 'counter']),
    active: z.boolean(),
  }),
  unitSettings: z.object({
    ...unitFields,
    call_mode: z.enum(['name', 'code']).catch('name'),
    // Empty selects the default template of `language`.
    phrase_template: z.string().catch(''),
    tts_engine: z.enum(['native', 'neural']).catch('native'),
    voice_id: z.string().catch(''),
    language: z.enum(LANGUAGES).catch(DEFAULT_LANGUAGE),
    overlay_seconds: overlaySecondsSchema.catch(10),
    repeat: repeatSchema.catch(1),
    // An unknown value falls back to the most private one, so a policy is never relaxed by accident.
    max_name_visibility: z.enum(NAME_PRIVACIES).default('full').catch('code'),
    code_prefix: z.string().catch('A'),
    priority_offset_minutes: z.int().nonnegative().catch(30),
    // Null selects the default feed of `language`.
    news_feed_id: z.string().nullable().catch(null),
    notice_text: z.string().catch(''),
  }),
  tickets: z.object({
    ...unitFields,
    code: z.string(),
    customer_name: optionalTextSchema,
    status: z.enum(TICKET_STATUSES),
    position: z.number(),
    created_at: timestampSchema,
    // The first call. Wait time is `called_at - created_at`.
    called_at: optionalTimestampSchema,
    last_called_at: optionalTimestampSchema,
    started_at: optionalTimestampSchema,
    closed_at: optionalTimestampSchema,
    // While waiting: the assigned service point, if any. Afterwards: the one that called the ticket.
    service_point_id: optionalTextSchema,
    call_count: z.int().default(0),
    is_priority: z.boolean().default(false),
    needs_assistance: z.boolean().default(false),
    previous_ticket_id: optionalTextSchema,
    last_request_id: optionalTextSchema,
    // The values of `last_request_id` before the current one, oldest first, so a late retry is still recognized.
    earlier_request_ids: z.array(z.string()).default([]),
  }),
  callEvents: z.object({
    ...unitFields,
    ticket_id: z.string(),
    service_point_id: z.string(),
    created_at: timestampSchema,
    announced_by: z.string(),
    sequence: z.int(),
    ticket_code: z.string(),
    customer_name: optionalTextSchema,
    service_point_label: z.string(),
    call_count: z.int().default(1),
  }),
  queueStates: z.object({
    ...unitFields,
    revision: z.int().default(0),
    waiting_count: z.int().default(0),
    call_sequence: z.int().default(0),
    code_counter: z.int().default(0),
    // The unit's local date, YYYY-MM-DD, to which `code_counter` belongs.
    code_counter_date: z.string().default(''),
  }),
  displayHeartbeats: z.object({
    ...unitFields,
    user_id: z.string(),
    last_seen_at: timestampSchema,
    has_audio: z.boolean().default(true),
  }),
};

export type CollectionName = keyof typeof documentSchemas;
export type DocumentOf<Name extends CollectionName> = z.output<(typeof documentSchemas)[Name]>;

export type StaffUser = DocumentOf<'staffUsers'>;
export type StaffPreferences = DocumentOf<'staffPreferences'>;
export type Unit = DocumentOf<'units'>;
export type ServicePoint = DocumentOf<'servicePoints'>;
export type UnitSettings = DocumentOf<'unitSettings'>;
export type Ticket = DocumentOf<'tickets'>;
export type CallEvent = DocumentOf<'callEvents'>;
export type QueueState = DocumentOf<'queueStates'>;
export type DisplayHeartbeat = DocumentOf<'displayHeartbeats'>;

/** Returns the parsed document with its defaults, or null if `fields` is undefined or invalid. */
export function parseDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: object | undefined,
): DocumentOf<Name> | null {
  if (fields === undefined) return null;
  const result = documentSchemas[collection].safeParse({ ...fields, id });
  return result.success ? (result.data as DocumentOf<Name>) : null;
}

/** Returns the document with its defaults filled in. Throws a ZodError if `fields` is invalid. */
export function buildDocument<Name extends CollectionName>(
  collection: Name,
  fields: Partial<DocumentOf<Name>>,
): DocumentOf<Name> {
  return documentSchemas[collection].parse(fields) as DocumentOf<Name>;
}

/** Returns the value of `field` as Firestore stores it: a Date for the epoch milliseconds of an `*_at` field. */
export function encodeFieldValue(field: string, value: unknown): unknown {
  return field.endsWith('_at') && typeof value === 'number' ? new Date(value) : value;
}

/** Returns `document` as Firestore stores it: without `id`, and with each `*_at` field as a Date. */
export function encodeDocument(document: object): Record<string, unknown> {
  const entries = Object.entries(document).filter(([field]) => field !== 'id');
  return Object.fromEntries(entries.map(([field, value]) => [field, encodeFieldValue(field, value)]));
}
