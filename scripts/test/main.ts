import { build } from '@yvo/testbed';
import { parseArgs } from 'node:util';
import { SUITES } from './suites';

function chosenSuites(names: string[], all: boolean) {
  const unknown = names.find(
    (name) => !SUITES.some((suite) => suite.name === name),
  );
  if (unknown)
    throw new Error(
      `There is no suite "${unknown}". Choose from: ${SUITES.map(({ name }) => name).join(', ')}.`,
    );
  return SUITES.filter(({ name, forRelease }) =>
    names.length > 0 ? names.includes(name) : all || !forRelease,
  );
}

/** `npm test [-- SUITE…]`. With `--all` the release suites run too, and a suite that cannot run is a failure. */
export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { all: { type: 'boolean', default: false } },
  });
  const suites = chosenSuites(positionals, values.all);
  if (suites.some((suite) => suite.usesBuild)) build();

  const summary: string[] = [];
  const total = { passed: 0, failed: 0 };
  for (const [index, suite] of suites.entries()) {
    console.log(`\n=== ${suite.name} (${index + 1} of ${suites.length}) ===`);
    const label = suite.name.padEnd(10);
    const obstacle = suite.obstacle?.();
    if (obstacle) {
      summary.push(`${label}LEFT OUT. ${obstacle}`);
      if (values.all || positionals.length > 0) total.failed++;
      continue;
    }
    const start = Date.now();
    const { passed, failed } = await suite.run();
    total.passed += passed;
    total.failed += failed;
    const seconds = Math.round((Date.now() - start) / 1000);
    summary.push(
      `${label}${failed ? 'FAILED' : 'ok'}, ${passed} of ${passed + failed} in ${seconds} s`,
    );
  }
  console.log(
    `\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`,
  );
  process.exitCode = total.failed > 0 ? 1 : 0;
}
