// A lint rule that matches nothing passes in silence, so each is shown a fault.
import { fileURLToPath } from 'node:url';

import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const cwd = fileURLToPath(new URL('../..', import.meta.url));

const linter = (rules, overrideConfig?) => {
  const eslint = new ESLint({
    cwd,
    overrideConfig,
    ruleFilter: ({ ruleId }) => rules.test(ruleId),
  });
  return async (filePath, code) => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    return [...new Set(messages.map((found) => found.ruleId ?? found.message))];
  };
};

const lintLayers = linter(/no-restricted-/, {
  languageOptions: { parserOptions: { projectService: false } },
});
const importing = (folder, path) =>
  lintLayers(`${folder}/sample.ts`, `import '${path}';`);

test.each([
  ['contract/src', '../../server/src/server'],
  ['contract/src', '../../mobile/styles/theme'],
  ['server/demo', '../../mobile/styles/theme'],
  ['mobile/app/screens', '../../../server/src/server'],
  ['mobile/app/screens', '@agenda/server/src/server'],
  ['server/src/events', '@agenda/mobile/styles/theme'],
  ['mobile/components', '@app/services/http'],
  ['mobile/styles', '@components/Button'],
  ['mobile/app/services', '@app/screens/home/HomeScreen'],
  ['mobile/app/services', '../screens/home/HomeScreen'],
  ['mobile/app/services', '@app/hooks/useRemote'],
  ['mobile/app/services/push', '@app/stores/session'],
  ['mobile/app/services', '@components/Button'],
  ['mobile/app/stores', '@app/hooks/useRemote'],
  ['mobile/app/stores', '@app/screens/home/HomeScreen'],
  ['mobile/app/hooks', '@app/screens/home/HomeScreen'],
  ['server/src/platform', '../events/routes'],
  ['server/src/platform', '../server'],
  ['server/src/notifications', '../events/tables'],
  ['server/src/notifications/push', '../../lodging/routes'],
  ['server/src/notifications', '../accounts/routes'],
  ['server/src/events', '../lodging/routes'],
  ['server/src/events', '../news/routes'],
  ['server/src/events', '../queue/routes'],
  ['server/src/accounts', '../privacy/routes'],
])('%s may not import %s', async (folder, path) => {
  expect(await importing(folder, path)).toEqual([
    expect.stringMatching(/no-restricted-(paths|imports)$/),
  ]);
});

test.each([
  ['mobile/app/stores', '@app/services/http'],
  ['mobile/app/services', '@agenda/contract'],
  ['server/src/platform/database', '../../events/tables'],
  ['server/src/events', '../notifications/routes'],
  ['server/src/privacy', '../lodging/personalData'],
])('%s may import %s', async (folder, path) => {
  expect(await importing(folder, path)).toEqual([]);
});

// The type checker only reads files that exist, so the code stands in for one.
test.each(['server/src/server.ts', 'mobile/index.ts'])(
  'a promise that nobody waits for is found in %s',
  { timeout: 180_000 },
  async (file) => {
    const code = `
      const save = async () => true;
      save();
      export const saved = save() ? 'yes' : 'no';`;
    expect(await linter(/-promises$/)(file, code)).toEqual([
      '@typescript-eslint/no-floating-promises',
      '@typescript-eslint/no-misused-promises',
    ]);
  }
);
