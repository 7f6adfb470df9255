import { z } from 'zod';
import { MONTH_PATTERN } from '@/domain/moscow-time';
import { MAX_SEARCH_LENGTH } from '../limits';
import { LANGUAGES, SERVICE_CLASSES } from '../enums';
import type { EndpointTable } from './endpoint';
import {
  contactSchema,
  createMoneySchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
} from './primitives';

const MAX_MONTHLY_LIMIT = 1_000_000_000;

const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  code: z.string(),
  active: z.boolean(),
  monthlyLimit: z.number().nullable(),
  /** Finished fares plus open estimates in the current Moscow month. */
  monthSpend: z.number(),
  memberCount: z.int(),
  createdAt: instantSchema,
});
export type Company = z.infer<typeof companySchema>;

export const newCompanySchema = z.object({
  name: nameSchema,
  /** Null means no limit. */
  monthlyLimit: createMoneySchema(0, MAX_MONTHLY_LIMIT).nullish(),
});
export type NewCompany = z.infer<typeof newCompanySchema>;

const companyChangesSchema = newCompanySchema.extend({ active: z.boolean() }).partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;

const companyMemberSchema = contactSchema.extend({ id: idSchema });
export type CompanyMember = z.infer<typeof companyMemberSchema>;

/** One finished car. */
const statementLineSchema = z.object({
  tripId: idSchema,
  orderId: idSchema,
  orderNumber: z.int(),
  carNumber: z.int(),
  pickupAt: instantSchema,
  /** Null after account deletion. */
  employeeName: z.string().nullable(),
  /** Null when the employee rode. */
  riderName: z.string().nullable(),
  originAddress: z.string(),
  destAddress: z.string(),
  class: z.enum(SERVICE_CLASSES),
  costCenter: z.string().nullable(),
  fare: z.number(),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

const statementSchema = createPageSchema(statementLineSchema).extend({
  month: z.string(),
  /** The fares of the whole month, whichever page `items` holds. */
  total: z.number(),
  tripCount: z.int(),
  /** The estimates of the month's unfinished cars. They count against the limit, but are not billed yet. */
  openTotal: z.number(),
  monthlyLimit: z.number().nullable(),
});
export type Statement = z.infer<typeof statementSchema>;

const searchQuerySchema = pageQuerySchema.extend({ q: createTextSchema(MAX_SEARCH_LENGTH).default('') });
export type CompanySearchQuery = z.infer<typeof searchQuerySchema>;

/** `month` is `YYYY-MM`, in Moscow time. */
const statementParamsSchema = idParamsSchema.extend({
  month: z.string().regex(MONTH_PATTERN, 'invalid_date'),
});

const access = ['dispatcher'] as const;
const companyAction = { access, params: idParamsSchema, response: companySchema } as const;

export const companyEndpoints = {
  'GET /dispatch/companies': {
    summary: 'List companies by name, or search by name or code',
    access,
    query: searchQuerySchema,
    response: createPageSchema(companySchema),
  },
  'POST /dispatch/companies': {
    summary: 'Create a company with a random code',
    access,
    body: newCompanySchema,
    response: companySchema,
    status: 201,
  },
  'GET /dispatch/companies/:id': { ...companyAction, summary: 'Get one company' },
  'PATCH /dispatch/companies/:id': {
    ...companyAction,
    summary: 'Rename, activate or deactivate a company, or change its monthly limit',
    body: companyChangesSchema,
  },
  'POST /dispatch/companies/:id/code': { ...companyAction, summary: 'Replace the code. Members stay linked' },
  'GET /dispatch/companies/:id/members': {
    ...companyAction,
    summary: 'List members by name, or search by name or phone',
    query: searchQuerySchema,
    response: createPageSchema(companyMemberSchema),
  },
  'DELETE /dispatch/companies/:id/members/:profileId': {
    ...companyAction,
    summary: 'Remove a member and replace the code',
    params: idParamsSchema.extend({ profileId: idSchema }),
  },
  'GET /dispatch/companies/:id/statements/:month': {
    summary: "Get a month's totals and a page of its finished trips",
    access,
    params: statementParamsSchema,
    query: pageQuerySchema,
    response: statementSchema,
  },
  'GET /dispatch/companies/:id/statements/:month/xlsx': {
    summary: "Download a month's statement as a spreadsheet",
    access,
    params: statementParamsSchema,
    query: z.object({ language: z.enum(LANGUAGES).default('ru') }),
    response: z.custom<Uint8Array<ArrayBuffer>>(),
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
} as const satisfies EndpointTable;
