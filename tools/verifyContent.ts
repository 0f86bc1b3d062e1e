import { parseTypeId, runCommand } from './commandLine';
import { readVariants } from './content/contentFiles';
import { findVariantProblems } from './content/variantVerification';
import { listTypeIds } from './puzzleModules';
import { runInProcesses } from './runInProcesses';

// Usage: npm run content:verify [-- <typeId>…]

void runCommand(async (args) => {
  if (args.length === 0 && !(await runInProcesses(__filename, listTypeIds()))) process.exitCode = 1;
  for (const typeId of args.map((argument) => parseTypeId(argument))) {
    const variants = readVariants(typeId);
    const problems = findVariantProblems(typeId, variants);
    for (const problem of problems) console.error(problem);
    if (problems.length > 0) process.exitCode = 1;
    console.log(`${typeId}: ${variants.length} variants, ${problems.length} problems`);
  }
});
