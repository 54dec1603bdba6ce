import { fileURLToPath } from 'node:url';
import { basename } from 'node:path';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

const SHELL = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in · Staff Messaging</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/page/main.css">
<script type="module" src="/page/main.js"></script>
<div id="root"></div>
</html>`;

const MIME: Record<string, string> = { js: 'text/javascript', css: 'text/css', ttf: 'font/ttf' };

/** The page is bundled in memory at start, which takes a moment and leaves nothing to go stale. */
export async function servePage(http: FastifyInstance): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('../page/main.tsx', import.meta.url))],
    bundle: true,
    minify: true,
    format: 'esm',
    loader: { '.ttf': 'file' },
    outdir: 'page',
    write: false,
  });
  http.get('/', (_request, reply) =>
    reply
      .type('text/html')
      .header('content-security-policy', "default-src 'self'; img-src 'self' data:; frame-ancestors 'none'")
      .send(SHELL),
  );
  for (const { path, contents } of outputFiles) {
    const mime = MIME[path.slice(path.lastIndexOf('.') + 1)] ?? 'application/octet-stream';
    http.get(`/page/${basename(path)}`, (_request, reply) => reply.type(mime).send(Buffer.from(contents)));
  }
}
