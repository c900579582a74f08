import path from 'node:path';

import { getErrorMessage, reportFailure } from './support/commandLine';
import { listFeatures, loadFeature } from './support/features';

/** Each module in analyze/ is a command and exports one of these functions. */
type Command = { analyzeFile(filePath: string): unknown } | { analyzeBundle(): unknown };

const COMMAND_DIRECTORY = path.join(__dirname, 'analyze');
const USAGE = `Usage: npm run -s analyze -- ${listFeatures(COMMAND_DIRECTORY).join('|')} FILE...`;

async function runCommand([name, ...filePaths]: string[]): Promise<void> {
  if (name === undefined) throw new Error(USAGE);
  const command = await loadFeature<Command>(COMMAND_DIRECTORY, name);
  if ('analyzeBundle' in command) {
    console.log(JSON.stringify(await command.analyzeBundle()));
    return;
  }

  if (filePaths.length === 0) throw new Error(USAGE);
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await command.analyzeFile(filePath)));
    } catch (error) {
      // A failed file still gets its line, so that line N always describes file N.
      console.log(JSON.stringify({ error: getErrorMessage(error) }));
      process.exitCode = 1;
    }
  }
}

runCommand(process.argv.slice(2)).catch(reportFailure);
