import { parseTypeId, runCommand } from './commandLine';
import { writePieces, writeVariants } from './content/contentFiles';
import { createPieces } from './content/pieces';
import { generateVariants } from './content/variantGeneration';
import { listTypeIds } from './puzzleModules';
import { runInProcesses } from './runInProcesses';

// Usage: npm run content:generate [-- <typeId>…]

void runCommand(async (args) => {
  if (args.length === 0) {
    writePieces(createPieces());
    if (!(await runInProcesses(__filename, listTypeIds()))) process.exitCode = 1;
  }
  for (const typeId of args.map((argument) => parseTypeId(argument))) {
    const variants = generateVariants(typeId);
    writeVariants(typeId, variants);
    console.log(`${typeId}: generated ${variants.length} variants`);
  }
});
