import { buildNames, buildShowingProgress } from '../builds';

export async function main(words: string[]): Promise<void> {
  const unknown = words.find((word) => !buildNames.some((name) => name === word));
  if (unknown) throw new Error(`There is no build "${unknown}". The builds are: ${buildNames.join(', ')}.`);
  await buildShowingProgress(buildNames.filter((name) => words.length === 0 || words.includes(name)));
}
