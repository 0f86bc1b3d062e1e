import { listTypeIds } from './puzzleModules';

/** An error in the command's arguments or input. It is reported without a stack trace. */
export class InputError extends Error {}

/** Returns the id in `typeIds` that `argument` names, ignoring case and surrounding spaces. */
export function parseTypeId(argument: string, typeIds = listTypeIds()): string {
  const typeId = argument.trim().toLowerCase();
  if (typeIds.includes(typeId)) return typeId;
  throw new InputError(`unknown typeId "${argument}"; expected one of: ${typeIds.join(', ')}`);
}

export async function runCommand(command: (args: string[]) => void | Promise<void>): Promise<void> {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
