import { defineConfig } from '@playwright/test';
import { previewConfig } from './support/previewConfig';

export default defineConfig(previewConfig, {
  testDir: '.',
  testIgnore: '**/e2e/screenshots/**',
});
