// An ESLint rule that holds the import directions. It reads paths only, so it resolves no module.
const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');

const BASE = ['src/services', 'src/lib', 'domain', 'assets'];
const SHARED = ['src/data', 'src/components', ...BASE];

/** What each part may import besides itself. Tests, bench/ and dev/ may import anything. */
const MAY_IMPORT = {
  'index.ts': ['src/app', 'src/device', ...BASE],
  'src/app': ['src/features', ...SHARED],
  'src/features': SHARED,
  'src/data': SHARED,
  'src/components': BASE,
  'src/device': ['src/components', ...BASE],
  'src/services': BASE,
  'src/lib': BASE,
  // The web pages share the app's design values.
  functions: ['domain', 'src/lib/tokens'],
  scripts: ['functions', 'domain', 'src'],
  domain: [],
};

const fromRoot = (file) => path.relative(ROOT, file).replaceAll(path.sep, '/');
const within = (file, folder) => `${file}/`.startsWith(`${folder}/`);

function targetOf(file, specifier) {
  if (specifier.startsWith('.')) return path.posix.join(file, '..', specifier);
  const [, alias, rest] = /^@(|domain)\/(.*)/.exec(specifier) ?? [];
  return rest && path.posix.join(alias || 'src', rest);
}

module.exports = {
  meta: { type: 'problem', messages: { wrongWay: '{{own}} may not import {{target}}.' } },
  create(context) {
    const file = fromRoot(context.filename);
    const part = Object.keys(MAY_IMPORT).find((folder) => within(file, folder));
    if (!part || /\.test\.tsx?$/.test(file)) return {};

    // Each feature stands alone.
    const own = part === 'src/features' ? file.split('/', 3).join('/') : part;
    function check(node) {
      const target = typeof node.value === 'string' && targetOf(file, node.value);
      if (!target || [own, ...MAY_IMPORT[part]].some((folder) => within(target, folder))) return;
      context.report({ node, messageId: 'wrongWay', data: { own, target } });
    }
    return { 'Literal.source': check, 'CallExpression[callee.name="require"] > Literal': check };
  },
};
