import { sql } from 'kysely';
import type { Tariff, TariffUpdate } from '@/domain/contracts/tariffs';
import type { ServiceClass } from '@/domain/enums';
import type { ServerContext } from '@/server/context';

export async function updateTariff(
  context: ServerContext,
  serviceClass: ServiceClass,
  update: TariffUpdate,
): Promise<Tariff> {
  const tariff = await context.db
    .updateTable('tariffs')
    .set({
      ...update,
      wishSurcharges: sql`wish_surcharges || ${JSON.stringify(update.wishSurcharges)}::jsonb`,
    })
    .where('class', '=', serviceClass)
    .returningAll()
    .executeTakeFirstOrThrow();
  context.tariffs.invalidate();
  context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['tariffs'] });
  return tariff;
}
