import { omitZodLocales } from '../omit-zod-locales';

function resolveFile(filePath) {
  const context = { resolveRequest: () => ({ type: 'sourceFile', filePath }) };
  return omitZodLocales({ resolver: {} }).resolver.resolveRequest(context, filePath, 'android');
}

it("empties the index of zod's locales", () => {
  expect(resolveFile('/node_modules/zod/v4/locales/index.js')).toEqual({ type: 'empty' });
});

it.each(['/node_modules/zod/v4/locales/en.js', '/node_modules/other/locales/index.js'])(
  'keeps %s',
  (filePath) => {
    expect(resolveFile(filePath)).toEqual({ type: 'sourceFile', filePath });
  },
);
