import { build, REPOSITORY_ROOT } from '@yvo/testbed';
import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';

/** Makes the installed `yvo` command: the compiled API in one file, with the libs that no registry has. */
export function run(): void {
  build();
  const { bin, dependencies } = JSON.parse(
    readFileSync('package.json', 'utf8'),
  ) as {
    bin: { yvo: string };
    dependencies: Record<string, string>;
  };
  buildSync({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: ['apps/api/dist/main.js'],
    // As deep as the modules that look for the migrations and the web build beside them.
    outfile: bin.yvo,
    bundle: true,
    platform: 'node',
    target: 'node20',
    conditions: ['built'],
    keepNames: true,
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
