import { KEYSTONE_TYPE_ID } from '../src/puzzles/keystone';
import { parseTypeId, runCommand } from './commandLine';
import { readVariants } from './content/contentFiles';
import { findVariantProblems } from './content/variantVerification';
import { findKeystoneProblems } from './keystones/keystoneVerification';
import { listTypeIds } from './puzzleModules';
import { runInProcesses } from './runInProcesses';

// Usage: npm run content:verify [-- <typeId>…]

function verifyType(typeId: string): void {
  const variants = readVariants(typeId);
  const problems =
    typeId === KEYSTONE_TYPE_ID
      ? findKeystoneProblems(variants)
      : findVariantProblems(typeId, variants);
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
  console.log(`${typeId}: ${variants.length} variants, ${problems.length} problems`);
}

void runCommand(async (args) => {
  const typeIds = [KEYSTONE_TYPE_ID, ...listTypeIds()];
  if (args.length > 0) args.map((argument) => parseTypeId(argument, typeIds)).forEach(verifyType);
  else if (!(await runInProcesses(__filename, typeIds))) process.exitCode = 1;
});
