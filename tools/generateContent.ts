import { KEYSTONE_TYPE_ID } from '../src/puzzles/keystone';
import { parseTypeId, runCommand } from './commandLine';
import { writePieces, writeVariants } from './content/contentFiles';
import { createPieces } from './content/pieces';
import { generateVariants } from './content/variantGeneration';
import { generateKeystones } from './keystones/keystoneGeneration';
import { listTypeIds } from './puzzleModules';
import { runInProcesses } from './runInProcesses';

// Usage: npm run content:generate [-- <typeId>…]

function generateType(typeId: string): void {
  const variants = typeId === KEYSTONE_TYPE_ID ? generateKeystones() : generateVariants(typeId);
  writeVariants(typeId, variants);
  console.log(`${typeId}: generated ${variants.length} variants`);
}

void runCommand(async (args) => {
  if (args.length > 0) {
    const typeIds = [...listTypeIds(), KEYSTONE_TYPE_ID];
    args.map((argument) => parseTypeId(argument, typeIds)).forEach(generateType);
    return;
  }
  writePieces(createPieces());
  // The keystones come last, because their layers must differ from every other variant.
  if (await runInProcesses(__filename, listTypeIds())) generateType(KEYSTONE_TYPE_ID);
  else process.exitCode = 1;
});
