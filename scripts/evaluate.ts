import { existsSync } from 'node:fs';
import path from 'node:path';

import { getErrorMessage, reportFailure } from './support/commandLine';
import { listFeatures, loadFeature } from './support/features';

/** Each module in evaluate/ prints its tables, or nothing when `directory` has no input for it. */
interface Evaluation {
  printEvaluation(directory: string): void | Promise<void>;
}

const FEATURE_DIRECTORY = path.join(__dirname, 'evaluate');

async function runEvaluations([directory, ...selectedNames]: string[]): Promise<void> {
  const allNames = listFeatures(FEATURE_DIRECTORY);
  if (directory === undefined) {
    throw new Error(`Usage: npm run evaluate -- DIRECTORY [${allNames.join('|')}]...`);
  }
  if (!existsSync(directory)) throw new Error(`DIRECTORY must exist, got "${directory}"`);

  for (const name of selectedNames.length > 0 ? selectedNames : allNames) {
    const evaluation = await loadFeature<Evaluation>(FEATURE_DIRECTORY, name);
    try {
      await evaluation.printEvaluation(directory);
    } catch (error) {
      // One unreadable input must not withhold the tables of the other features.
      reportFailure(`The ${name} evaluation failed: ${getErrorMessage(error)}`);
    }
  }
}

runEvaluations(process.argv.slice(2)).catch(reportFailure);
