import { validateInput } from '@/domain/contracts/field-errors';
import { staffRequestSchema } from '@/domain/contracts/fleet';
import { formatPlainPhone } from '@/domain/phone';
import { loadDatabaseUrl } from '@/server/config';
import { createPool, createQueryBuilder } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { createProfile } from '@/server/profiles/create-profile';
import { runCommand } from './run-command';

const USAGE =
  'Usage: npm run dispatcher:add -- <phone> <name>\nExample: npm run dispatcher:add -- +79161234567 "Olga Sokolova"';

/** Splits at the first letter, so that neither the phone nor the name needs quotes. */
function parseArguments(commandArguments: string[]) {
  const [, phone, name] = /^(\P{L}*)(.*)$/u.exec(commandArguments.join(' ')) ?? [];
  const result = validateInput(staffRequestSchema, { phone, name });
  if (result.success) return result.data;
  throw new Error(`Missing or invalid argument: ${Object.keys(result.fields).join(', ')}\n${USAGE}`);
}

runCommand(async () => {
  const { phone, name } = parseArguments(process.argv.slice(2));
  const databaseUrl = loadDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);

  const pool = createPool({ connectionString: databaseUrl }, console.error);
  const db = createQueryBuilder(pool);
  const profile = await createProfile(
    { db, client: pool },
    { role: 'dispatcher', name, phone, createdAt: new Date() },
  );
  if (profile.role !== 'dispatcher')
    throw new Error(`${formatPlainPhone(phone)} already belongs to a ${profile.role}. Use another phone.`);
  // Repeating the command is how an operator restores a blocked dispatcher.
  await db.updateTable('profiles').set({ name, isBlocked: false }).where('id', '=', profile.id).execute();
  await pool.end();
  console.log(`${name} can now sign in as a dispatcher with ${formatPlainPhone(phone)}.`);
});
