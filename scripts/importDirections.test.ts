import { Linter } from 'eslint';
import path from 'node:path';
import { expect, test } from 'vitest';

import rule from './importDirections';

const config = {
  files: ['**/*.ts'],
  plugins: { our: { rules: { rule } } },
  rules: { 'our/rule': 'error' },
};

test.each([
  ['src/features/archive/a.ts', "import '@/features/archive/b'", true],
  ['src/features/archive/a.ts', "import '@/features/sparks/b'", false],
  ['src/features/archive/a.ts', "export * from '../sparks/b'", false],
  ['src/features/archive/a.ts', "import '@/device'", false],
  ['src/data/a.ts', "import '@/components/Text'", true],
  ['src/components/a.ts', "import '@/data/b'", false],
  ['src/app/a.ts', "require('../../dev/browser')", false],
  ['domain/a.ts', "import('@/lib/ids')", false],
  ['functions/src/a.ts', "import '@domain/limits'", true],
  ['functions/src/a.ts', "import '../../dev/media/folderStore'", false],
  ['functions/src/a.test.ts', "import '../../dev/media/folderStore'", true],
  ['index.ts', "import './dev/startApp'", false],
])('in %s, %s is allowed: %s', (file, code, allowed) => {
  const problems = new Linter().verify(code, config as Linter.Config, path.resolve(file));
  expect(problems.map(({ messageId }) => messageId)).toEqual(allowed ? [] : ['wrongWay']);
});
