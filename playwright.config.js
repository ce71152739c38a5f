const { defineConfig } = require('@playwright/test');
const which = require('which');

const executablePath = process.env.CHROMIUM_BIN ?? which.sync('chromium', { nothrow: true }) ?? undefined;

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, actionTimeout: 15_000, launchOptions: { executablePath } },
});
