import { createInterface } from 'node:readline';

import { InputError, parseTypeId, runCommand } from './commandLine';
import { convertDate, solveLine } from './puzzleCommands';
import { loadLogic } from './puzzleModules';

const USAGE = `usage: npm run -s puzzle -- solve <typeId> < givens.jsonl
       npm run -s puzzle -- convert-date <longCount>…`;

async function solveStandardInput(typeId: string): Promise<void> {
  const logic = loadLogic(typeId);
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (line.trim() !== '') console.log(JSON.stringify(solveLine(logic, line, lineNumber)));
  }
}

void runCommand(async ([command, ...args]) => {
  if (command === 'solve' && args.length === 1) {
    await solveStandardInput(parseTypeId(args[0]));
  } else if (command === 'convert-date' && args.length > 0) {
    for (const longCount of args) console.log(JSON.stringify(convertDate(longCount)));
  } else {
    throw new InputError(USAGE);
  }
});
