import { existsSync } from 'node:fs';

import type { LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** With `microphoneWavPath`, Chromium loops that file as its microphone. */
export function getLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  const microphoneArgs = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
  ];
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      ...(microphoneWavPath ? microphoneArgs : []),
    ],
  };
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => findExecutable(name, { nothrow: true })).find(Boolean) ??
    MACOS_PATHS.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}
