import {
  createFirstPositionScore,
  PLAYER_COUNT,
  runScenario,
  SCENARIOS,
} from '../../test/support/records/simulatedPlayers';
import { formatPercent, printTable } from '../support/table';

/** Notes per location in each practice session. */
const REPEAT_COUNTS = [1, 2, 4];
/** Other players than those of the unit tests. */
const FIRST_SEED = 50_001;

/** The players are simulated, so no input directory is read. */
export function printEvaluation(): void {
  const rows = Object.entries(SCENARIOS).flatMap(([name, scenario]) =>
    REPEAT_COUNTS.map((repeatCount) => {
      const result = runScenario(scenario, createFirstPositionScore(repeatCount), FIRST_SEED);
      return {
        Scenario: name,
        'Notes per location and session': repeatCount,
        'Bias found': name.includes('biased')
          ? formatPercent(result.detectedCount, PLAYER_COUNT)
          : '–',
        'False claim': formatPercent(result.falseClaimCount, PLAYER_COUNT),
      };
    }),
  );
  printTable(`Progress: ${PLAYER_COUNT} simulated players per row`, rows);
}
