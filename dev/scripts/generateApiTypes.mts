/** Writes the app's API types from the OpenAPI file. With --check, only fails when they are stale. */
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

const CONTRACT_URL = new URL('../../server/api/openapi.yaml', import.meta.url);
const OUTPUT_PATH = fileURLToPath(new URL('../../lib/api/schema.gen.ts', import.meta.url).href);

const declarations = await generateTypes(CONTRACT_URL, {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
  defaultNonNullable: false,
  // The command-line tool has no option for this, and would type uploaded files as strings.
  transform: (schema) =>
    schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
});
const source = COMMENT_HEADER + astToString(declarations);

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_PATH, source);
} else if (source !== (await readFile(OUTPUT_PATH, 'utf8'))) {
  console.error('lib/api/schema.gen.ts is stale: run `npm run generate`.');
  process.exit(1);
}
