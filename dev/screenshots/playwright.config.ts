import { defineConfig } from '@playwright/test';
import browserConfig from '../../playwright.config';

export default defineConfig({ ...browserConfig, testDir: 'scenes', testMatch: '*.ts' });
