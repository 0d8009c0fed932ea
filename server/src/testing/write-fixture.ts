// Usage: npm run fixture:database [-- NAME]
import { createWriteStream } from 'node:fs';
import { writeBackup } from '../backup/write';
import { keysOf, loadMasterKey } from '../hosting/master-key';
import { playSampleDay } from './sample-day';
import { createWorld } from './world';

/** No secret: it seals made-up data alone. */
const masterKey = '0'.repeat(64);
const name = process.argv[2] ?? 'first-release';

const world = await createWorld({ keys: keysOf(masterKey) });
await loadMasterKey({ dataDir: '', masterKey }, world.db);
await playSampleDay(world);
const file = new URL(`../../fixtures/${name}.backup.gz`, import.meta.url);
await writeBackup(world.db, masterKey, createWriteStream(file));
await world.close();
