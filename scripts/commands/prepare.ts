import { buildNames, buildShowingProgress } from '../builds';

/** npm runs this before it packs the project, which it also does to install from a git URL. */
export async function main(): Promise<void> {
  // Expo would write it into the web app, which must talk to whichever server it was loaded from.
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  process.env.EXPO_NO_DOTENV = '1';
  await buildShowingProgress(buildNames);
}
