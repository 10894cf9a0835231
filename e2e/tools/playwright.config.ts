// Scripts that drive the app to write files into the repository. Run one by name.
import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig(tests, { testMatch: '*.tool.ts', timeout: 300_000 });
