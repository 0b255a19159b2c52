// Usage: npm test -- [part of a test file's path...]
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

import { launch, onEnd, PlainError } from './launcher';
import { run, tool } from './processes';
import { startScratchStack } from './scratchStack';
import { ROOT } from './stack';

const FOLDERS = ['src', 'domain', 'functions/src', 'dev', 'scripts', 'test'];
const WORKERS = String(Math.max(2, Math.floor(availableParallelism() / 2)));

interface Tally {
  passed: number;
  failed: number;
}

interface Runner {
  takes: RegExp;
  run: (files: string[], reportFile: string) => Promise<boolean>;
  report: z.ZodType<Tally>;
}

const jestReport = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number() })
  .transform((report) => ({ passed: report.numPassedTests, failed: report.numFailedTests }));

const jest: Runner = {
  takes: /^src\/.*\.test\.tsx?$/,
  run: (files, report) =>
    run(
      tool('jest', '-w', WORKERS, '--json', '--outputFile', report, '--runTestsByPath', ...files),
    ),
  report: jestReport,
};

const vitest: Runner = {
  takes: /^(?!src\/).*\.test\.tsx?$/,
  run(files, report) {
    const reporting = ['--reporter=default', '--reporter=json', `--outputFile=${report}`];
    return run(tool('vitest', 'run', `--maxWorkers=${WORKERS}`, ...reporting, ...files));
  },
  report: jestReport,
};

const playwright: Runner = {
  takes: /^test\/e2e\/.*\.spec\.ts$/,
  run: (files, report) =>
    run(tool('playwright', 'test', `--workers=${WORKERS}`, '--reporter=list,json', ...files), {
      PLAYWRIGHT_JSON_OUTPUT_FILE: report,
    }),
  report: z
    .object({
      stats: z.object({ expected: z.number(), unexpected: z.number() }),
    })
    .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected })),
};

async function testFiles(filters: string[]): Promise<string[]> {
  const listings = FOLDERS.map(async (folder) => {
    const names = await readdir(path.join(ROOT, folder), { recursive: true });
    return names.map((name) => `${folder}/${name}`);
  });
  return (await Promise.all(listings))
    .flat()
    .filter((file) => [jest, vitest, playwright].some(({ takes }) => takes.test(file)))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
}

async function tally(runner: Runner, files: string[]): Promise<Tally> {
  const own = files.filter((file) => runner.takes.test(file));
  if (own.length === 0) return { passed: 0, failed: 0 };

  const folder = await mkdtemp(path.join(tmpdir(), 'tillthen-report-'));
  onEnd(() => rm(folder, { recursive: true }));
  const reportFile = path.join(folder, 'report.json');
  const succeeded = await runner.run(own, reportFile);
  const report: unknown = JSON.parse(await readFile(reportFile, 'utf8').catch(() => 'null'));
  const { passed = 0, failed = 0 } = runner.report.safeParse(report).data ?? {};
  // A file that does not load, or a runner that crashes, fails no single test.
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

launch(async () => {
  const filters = process.argv.slice(2);
  const files = await testFiles(filters);
  if (files.length === 0) throw new PlainError(`No test file matches ${filters.join(' or ')}.`);

  const tallies = [await tally(jest, files)];
  if (files.some((file) => file.startsWith('test/'))) {
    await startScratchStack({ withApp: files.some((file) => playwright.takes.test(file)) });
  }
  tallies.push(await tally(vitest, files), await tally(playwright, files));

  const total = (key: keyof Tally): number => tallies.reduce((sum, one) => sum + one[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return total('failed') > 0 ? 1 : 0;
});
