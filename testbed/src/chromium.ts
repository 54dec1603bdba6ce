import { findProgram } from './places';

/** `CHROMIUM_PATH`, or a Chromium on `PATH`. Undefined leaves Playwright to use the one it downloaded. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'google-chrome']);
}

/** The microphone plays `wavFile` in a loop, or beeps without one. */
export function chromiumLaunch(wavFile?: string): { executablePath: string | undefined; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--allow-loopback-in-peer-connection',
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      ...(wavFile ? [`--use-file-for-fake-audio-capture=${wavFile}`] : []),
    ],
  };
}
