import {execSync} from 'node:child_process';
import type {LaunchOptions} from '@playwright/test';

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium', {encoding: 'utf8'}).trim(),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
