import { defineConfig } from 'vitest/config';
import serverTestConfig from '../vitest.config.ts';

export default defineConfig({ test: { ...serverTestConfig.test, exclude: [] } });
