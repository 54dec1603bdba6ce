import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(createRequire(import.meta.url).resolve('#package'));

export function packageFile(path: string): string {
  return join(root, path);
}

/** The built form of `<name>.worker.ts`. */
export function workerFile(name: string): string {
  return packageFile(`dist/${name}.worker.js`);
}
