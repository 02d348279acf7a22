import fs from 'node:fs';
import path from 'node:path';
import type { Database } from './database';

const MIGRATIONS = path.join(__dirname, '../migrations');
const MIGRATION_LOCK = 1;

/** Applies the numbered files that are new. The lock lets several servers start at once. */
export const migrate = (database: Database) =>
    database.transaction(async (sql) => {
        await sql.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
        await sql.exec('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
        const applied = (await sql.query<{ name: string }>('SELECT name FROM migrations')).rows.map(({ name }) => name);
        const known = fs.readdirSync(MIGRATIONS).filter((name) => name.endsWith('.sql'));
        const unknown = applied.find((name) => !known.includes(name));
        if (unknown) throw new Error(`The database belongs to a later version of the server (${unknown})`);
        for (const name of known.sort().filter((file) => !applied.includes(file))) {
            await sql.exec(fs.readFileSync(path.join(MIGRATIONS, name), 'utf8'));
            await sql.query('INSERT INTO migrations (name) VALUES ($1)', [name]);
        }
    });
