import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Usage: npm run export:phones, which runs this on the source maps in dist/.

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const FORBIDDEN_SOURCE =
  /^\/?(dev|test|tools|e2e)\/|^\/?src\/.*(\/generator|puzzleGenerator|testInput|\.test\.)/;

const mapPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (name) => name.endsWith('.map'),
);
if (mapPaths.length === 0) throw new Error(`No source map in ${OUTPUT_DIRECTORY}`);

for (const mapPath of mapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, mapPath), 'utf8'),
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  console.log(`${mapPath}: ${sources.length} modules, ${forbiddenSources.length} forbidden`);
  for (const source of forbiddenSources) console.error(`  ${source}`);
  if (forbiddenSources.length > 0) process.exitCode = 1;
}
