import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
    const candidates = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
    if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set.');
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
