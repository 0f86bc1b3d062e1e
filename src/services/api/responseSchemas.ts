import { z } from 'zod';

import type { components } from './schema.generated';

// Responses are validated because a captive portal answers with status 200 too. Each `satisfies`
// fails to compile when a schema no longer accepts the type generated from the OpenAPI document.

type Schemas = components['schemas'];

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

export const authSessionSchema = z.object({
  token: z.string(),
  account: z.object({ id: z.string(), email: z.string().nullable() }),
}) satisfies z.ZodType<unknown, Schemas['AuthSession']>;

export const backupReceiptSchema = z.object({
  revision: z.string(),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<unknown, Schemas['BackupReceipt']>;

export const cloudBackupSchema = backupReceiptSchema.extend({
  payload: z.record(z.string(), z.unknown()),
  schemaVersion: z.number(),
}) satisfies z.ZodType<unknown, Schemas['CloudBackup']>;

export const actScheduleSchema = z.array(
  z.object({ act: z.number(), opensAt: timestampSchema }),
) satisfies z.ZodType<unknown, Schemas['ActOpening'][]>;

/** OpenAPI does not describe sockets, so the contract tests check this one. */
export const backupEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('connected'), revision: z.string().nullable() }),
  z.object({ type: z.literal('backupChanged'), revision: z.string() }),
  z.object({ type: z.literal('accountDeleted') }),
  z.object({ type: z.literal('sessionExpired') }),
]);
