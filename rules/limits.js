const MB = 1024 * 1024;

export const LIMITS = {
  locations: 100_000,
  importBytes: 20 * MB,
  importRows: 50_000,
  importUnzippedBytes: 200 * MB,
  batchItems: 500,
  bodyBytes: 4 * MB,
  bulkTasks: 5_000,
  pageSize: 2_000,
  exportRows: 10_000,
  name: 80,
  address: 300,
  title: 200,
  longText: 5_000,
  note: 2_000,
  passwordMinLength: 8,
  passwordMaxBytes: 72,
  minRadiusM: 50,
  maxRadiusM: 2_000,
  minStops: 2,
  maxStops: 25,
};
