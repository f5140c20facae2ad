import { HttpsError, onCall, type CallableOptions, type FunctionsErrorCode } from 'firebase-functions/https';
import { defineInt, defineString } from 'firebase-functions/params';
import type { z } from 'zod';

import { AppError, type ErrorReason } from '@/domain/app-error';
import {
  contracts,
  type CallableName,
  type CallableOutput,
  type Contracts,
  type ParsedCallableInput,
} from '@/domain/callables';
import type { Contract } from '@/domain/callables/contract';

import { authorizeCaller, type CallerByAccess } from './authorize';

export const functionsRegion = defineString('FUNCTIONS_REGION', { default: 'us-central1' });

/** Pass as `minInstances` for a function whose cold start would delay a call. */
export const warmInstanceCount = defineInt('WARM_INSTANCE_COUNT', { default: 0 });

const STATUS_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
};

function parseInput(schema: z.ZodType, data: unknown): unknown {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  throw new AppError('invalid_input', `Invalid field "${field}": ${issue?.message}`, { field });
}

type Caller<Name extends CallableName> = CallerByAccess[Contracts[Name]['access']];

/**
 * Defines the callable function `name` from its contract: authorizes the caller, validates the input, and
 * sends an AppError to the client as `details: { reason, params }`.
 */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (input: ParsedCallableInput<Name>, caller: Caller<Name>) => Promise<CallableOutput<Name>>,
  options: CallableOptions = {},
) {
  const contract: Contract = contracts[name];
  return onCall({ region: functionsRegion, ...options }, async (request) => {
    try {
      const caller = await authorizeCaller(request, contract.access);
      const input = parseInput(contract.input, request.data);
      return await handleRequest(input as ParsedCallableInput<Name>, caller as Caller<Name>);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { reason, message, params } = error;
      throw new HttpsError(STATUS_CODES[reason] ?? 'failed-precondition', message, { reason, params });
    }
  });
}
