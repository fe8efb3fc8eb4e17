import { cpSync } from 'node:fs';
import path from 'node:path';

const sourceDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
const outputDirectory = path.join(__dirname, '../public/sqlite');

for (const fileName of ['index.mjs', 'sqlite3.wasm']) {
  cpSync(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
}
