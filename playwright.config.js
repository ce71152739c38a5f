const { existsSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { delimiter, join } = require('node:path');
const { defineConfig } = require('@playwright/test');

const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, 'chromium'));
const executablePath = process.env.CHROMIUM_BIN ?? onPath.find((path) => existsSync(path));

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: Math.max(2, Math.min(availableParallelism() - 1, 4)),
  // A test that passes only when tried again is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, actionTimeout: 30_000, launchOptions: { executablePath } },
});
