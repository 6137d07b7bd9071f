import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { SetupError } from '../../dev/stack/prerequisites';
import { runCommand } from '../../dev/stack/runCommand';
import { addShutdownTask } from '../../dev/stack/shutdown';
import { closeBrowser, closePages, listOpenPages } from '../e2e/support/browser';
import { startTestStack } from '../support/startTestStack';
import { type ScreenshotWriter, createScreenshotWriter } from './screenshotWriter';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

interface Scenario {
  /** `<file>/<exported function>`. */
  name: string;
  run(writer: ScreenshotWriter): Promise<void>;
}

/** Every function that a file of `scenarios/` exports is a scenario. */
async function loadScenarios(): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const exportsByName: Record<string, Scenario['run']> = await import(
      path.join(SCENARIO_DIRECTORY, fileName)
    );
    for (const [exportName, run] of Object.entries(exportsByName)) {
      if (typeof run === 'function')
        scenarios.push({ name: `${path.parse(fileName).name}/${exportName}`, run });
    }
  }
  return scenarios;
}

/** Returns the scenario's errors and axe violations. After an error, writes `failure-<name>.png`. */
async function runScenario({ name, run }: Scenario, outputDirectory: string): Promise<unknown[]> {
  const problems: unknown[] = [];
  const addProblem = (problem: unknown): void => void problems.push(problem);
  try {
    await run(createScreenshotWriter(outputDirectory, addProblem));
  } catch (error) {
    addProblem(error);
    const failurePath = path.join(outputDirectory, `failure-${name.replace('/', '-')}.png`);
    await (await listOpenPages()).at(-1)?.screenshot({ path: failurePath }).catch(addProblem);
  }
  await closePages().catch(addProblem);
  return problems;
}

runCommand(async () => {
  const [outputArgument, filter = ''] = process.argv.slice(2);
  if (outputArgument === undefined) {
    throw new SetupError('Usage: npm run capture-screenshots -- <outputDirectory> [filter]');
  }
  const scenarios = (await loadScenarios()).filter(({ name }) => new RegExp(filter).test(name));
  if (scenarios.length === 0) throw new SetupError(`No scenario matches the filter "${filter}".`);
  // npm runs scripts from the repository root and keeps the caller's directory in INIT_CWD.
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', outputArgument);
  await mkdir(outputDirectory, { recursive: true });
  await startTestStack(['backend', 'preview']);
  addShutdownTask(closeBrowser);

  for (const scenario of scenarios) {
    const problems = await runScenario(scenario, outputDirectory);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${scenario.name}`);
    problems.forEach((problem) => console.error(problem));
    if (problems.length > 0) process.exitCode = 1;
  }
});
