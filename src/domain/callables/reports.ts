import { z } from 'zod';

import { idSchema } from '../input-schemas';
import type { Contract } from './contract';

/** A report covers this many local days, ending with today. */
export const REPORT_DAY_COUNTS = [1, 7, 30] as const;
export type ReportDayCount = (typeof REPORT_DAY_COUNTS)[number];

/** A duration is null when no ticket has it. */
const figuresSchema = z.object({
  arrival_count: z.int(),
  served_count: z.int(),
  no_show_count: z.int(),
  cancelled_count: z.int(),
  average_wait_ms: z.number().nullable(),
  longest_wait_ms: z.number().nullable(),
  average_service_ms: z.number().nullable(),
});
export type Figures = z.output<typeof figuresSchema>;

const reportSchema = z.object({
  total: figuresSchema,
  // Every day of the period, oldest first. `date` is the local date, YYYY-MM-DD.
  days: z.array(figuresSchema.extend({ date: z.string() })),
  // Every local hour, 0 to 23.
  hours: z.array(figuresSchema.extend({ hour: z.int() })),
  // The service points that called a ticket, ordered by label.
  service_points: z.array(figuresSchema.extend({ id: z.string(), label: z.string() })),
});
export type Report = z.output<typeof reportSchema>;

export const reportContracts = {
  getReport: {
    access: 'admin',
    input: z.object({ unit_id: idSchema, day_count: z.literal(REPORT_DAY_COUNTS) }),
    output: reportSchema,
  },
} satisfies Record<string, Contract>;
