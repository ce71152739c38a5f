const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');
const { defineConfig } = require('@playwright/test');

const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, 'chromium'));
const executablePath = process.env.CHROMIUM_BIN ?? onPath.find((path) => existsSync(path));

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, actionTimeout: 15_000, launchOptions: { executablePath } },
});
