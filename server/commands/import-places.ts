import { resolve } from 'node:path';
import { loadDatabaseUrl } from '@/server/config';
import { createPool } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import type { ProgressListener } from '@/server/places/import/osm-reader';
import { readOsmPlaces } from '@/server/places/import/read-osm-places';
import { replacePlaces } from '@/server/places/import/replace-places';
import { describeError, runCommand } from './run-command';

const PROGRESS_STEP_PERCENT = 20;

function createProgressPrinter(): ProgressListener {
  let previousLine = '';
  return (step, fraction) => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = percent > 0 ? `${step}: ${percent}%` : `${step}...`;
    if (line !== previousLine) console.log(line);
    previousLine = line;
  };
}

runCommand(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || extraArguments.length > 0)
    throw new Error('Usage: npm run places:import -- <file.osm.pbf>');
  // npm runs scripts in the project root and passes the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  const databaseUrl = loadDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);

  const pool = createPool({ connectionString: databaseUrl }, console.error);
  const counts = await replacePlaces(pool, readOsmPlaces(filePath, createProgressPrinter())).catch(
    (error: unknown) => {
      throw new Error(
        `Cannot import ${filePath}: ${describeError(error)}\nThe existing addresses are unchanged.`,
      );
    },
  );
  await pool.end();
  console.log(
    `Imported ${counts.houseCount} houses and ${counts.namedPlaceCount} streets, settlements and named places.`,
  );
});
