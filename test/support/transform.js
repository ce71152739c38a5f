// Babel for Jest. Compiling React Native takes over a minute, so the result is cached under a key that holds no path
// of this checkout and none of Jest's settings. Every checkout on the machine then shares it.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { join, relative } = require('node:path');
const babelJest = require('babel-jest');

const ROOT = join(__dirname, '../..');
const INLINE_MAP = '\n//# sourceMappingURL=data:';

const digestOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const toolchain = digestOf(
  ...[__filename, join(ROOT, 'babel.config.js'), join(ROOT, 'package-lock.json')].map((path) => readFileSync(path)),
);

const createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  const settings = digestOf(toolchain, JSON.stringify(options), process.env.NODE_ENV, process.env.BABEL_ENV);
  return {
    canInstrument: true,
    getCacheKey: (source, path, { instrument }) => digestOf(settings, relative(ROOT, path), instrument && path, source),
    process: (source, path, jestOptions) => {
      const { code, map } = babel.process(source, path, jestOptions);
      // Stack traces use `map`. Its copy in the code is for debuggers, and would triple what each test file loads.
      return { map, code: path.includes('node_modules') ? code.split(INLINE_MAP)[0] : code };
    },
  };
};

module.exports = { createTransformer };
