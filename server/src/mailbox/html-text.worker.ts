import { parentPort, workerData } from 'node:worker_threads';
import { convert } from 'html-to-text';

const asWritten = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
  selector,
  options: { uppercase: false },
}));

parentPort?.postMessage(
  convert(workerData as string, {
    wordwrap: false,
    selectors: [
      ...asWritten,
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
      { selector: 'img', format: 'skip' },
      { selector: 'title', format: 'skip' },
      ...['tr', 'td', 'th'].map((selector) => ({ selector, format: 'block' })),
    ],
  }),
);
