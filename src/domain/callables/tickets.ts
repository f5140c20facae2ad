import { z } from 'zod';

import { buildTextSchema, idSchema } from '../input-schemas';
import { MAX_CODE_LENGTH, normalizeTicketCode } from '../ticket-code';
import type { Contract } from './contract';

/** Empty stands for no name. */
export const customerNameSchema = buildTextSchema(100);

/** Empty requests an automatic code. */
export const ticketCodeSchema = z
  .string()
  .overwrite(normalizeTicketCode)
  .refine((code) => code.length <= MAX_CODE_LENGTH && /^[\p{L}\d]*$/u.test(code), {
    params: { messageKey: 'queue.form.invalidCode', max: MAX_CODE_LENGTH },
  });

/** Empty clears the notice. */
export const noticeTextSchema = buildTextSchema(150);

const queueRequestSchema = z.object({ request_id: z.uuid(), unit_id: idSchema });
const ticketRequestSchema = queueRequestSchema.extend({ ticket_id: idSchema });

/** An omitted field keeps its default or current value. A null `service_point_id` is any service point. */
const ticketDetailsShape = {
  customer_name: customerNameSchema.nullish(),
  is_priority: z.boolean().optional(),
  needs_assistance: z.boolean().optional(),
  service_point_id: idSchema.nullish(),
};

const ticketResultSchema = z.object({ ticket_id: z.string(), code: z.string() });

export const ticketContracts = {
  createTicket: {
    access: 'operator',
    input: queueRequestSchema.extend({ ...ticketDetailsShape, code: ticketCodeSchema.nullish() }),
    output: ticketResultSchema,
  },
  callNextTicket: {
    access: 'operator',
    input: queueRequestSchema.extend({ service_point_id: idSchema }),
    output: ticketResultSchema,
  },
  callTicket: {
    access: 'operator',
    input: ticketRequestSchema.extend({ service_point_id: idSchema }),
    output: ticketResultSchema,
  },
  recallTicket: {
    access: 'operator',
    // `service_point_id` defaults to the service point of the last call.
    input: ticketRequestSchema.extend({ service_point_id: idSchema.optional() }),
    output: ticketResultSchema,
  },
  updateTicketStatus: {
    access: 'operator',
    input: ticketRequestSchema.extend({ status: z.enum(['in_service', 'done', 'no_show', 'cancelled']) }),
    output: ticketResultSchema,
  },
  updateTicket: {
    access: 'operator',
    input: ticketRequestSchema.extend({ ...ticketDetailsShape, move_to_front: z.boolean().optional() }),
    output: ticketResultSchema,
  },
  requeueTicket: {
    access: 'operator',
    input: ticketRequestSchema.extend({ service_point_id: idSchema.nullish() }),
    output: ticketResultSchema,
  },
  cancelStaleTickets: {
    access: 'operator',
    input: queueRequestSchema,
    output: z.object({ cancelled_count: z.int() }),
  },
  saveNotice: {
    access: 'operator',
    input: z.object({ unit_id: idSchema, notice_text: noticeTextSchema }),
    output: z.object({}),
  },
} satisfies Record<string, Contract>;

export type TicketErrorReason =
  | 'duplicate_code'
  | 'insufficient_call_count'
  | 'queue_busy'
  | 'queue_empty'
  | 'queue_full'
  | 'service_point_inactive'
  | 'ticket_still_waiting'
  | 'ticket_not_started'
  | 'ticket_already_called'
  | 'ticket_already_in_service'
  | 'ticket_already_done'
  | 'ticket_already_no_show'
  | 'ticket_already_cancelled';
