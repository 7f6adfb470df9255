import { z } from 'zod';
import { ROLES, SERVICE_CLASSES, WISH_CODES } from '../enums';
import type { EndpointTable } from './endpoint';
import { createMoneySchema } from './primitives';

const tariffRatesSchema = z.object({
  base: z.number(),
  perKm: z.number(),
  perMin: z.number(),
  minFare: z.number(),
  wishSurcharges: z.record(z.enum(WISH_CODES), z.number()),
});
export type TariffRates = z.infer<typeof tariffRatesSchema>;
export type WishSurcharges = TariffRates['wishSurcharges'];

/** The rates that an order was booked on. `freeWaitingMinutes` includes the airport allowance. */
export const bookedTariffSchema = tariffRatesSchema.extend({ freeWaitingMinutes: z.int() });
export type BookedTariff = z.infer<typeof bookedTariffSchema>;

const tariffSchema = bookedTariffSchema.extend({ class: z.enum(SERVICE_CLASSES) });
export type Tariff = z.infer<typeof tariffSchema>;

const feeSchema = createMoneySchema(0, 1_000_000);
const rateSchema = createMoneySchema(0, 10_000);

export const tariffUpdateSchema = z.object({
  base: feeSchema,
  perKm: rateSchema,
  perMin: rateSchema,
  minFare: feeSchema,
  /** An omitted wish code keeps its current surcharge. */
  wishSurcharges: z.partialRecord(z.enum(WISH_CODES), feeSchema),
  freeWaitingMinutes: z.int().min(0).max(240).optional(),
});
export type TariffUpdate = z.infer<typeof tariffUpdateSchema>;

export const tariffEndpoints = {
  'GET /tariffs': {
    summary: 'List the current tariff of each class',
    access: ROLES,
    response: z.array(tariffSchema),
  },
  'PUT /dispatch/tariffs/:class': {
    summary: 'Set the tariff for new orders of a class',
    access: ['dispatcher'],
    params: z.object({ class: z.enum(SERVICE_CLASSES) }),
    body: tariffUpdateSchema,
    response: tariffSchema,
  },
} as const satisfies EndpointTable;
