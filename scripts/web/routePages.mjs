import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';

/** Gives each route its own index.html, so that a first visit works on a static server with no rewrite rules. */
export function writeRoutePages() {
  const routes = readdirSync('app', { recursive: true })
    .map((path) => basename(path))
    .filter((name) => /^[a-z].*\.tsx$/.test(name) && name !== 'index.tsx')
    .map((name) => basename(name, '.tsx'));

  for (const route of routes) {
    mkdirSync(`dist/${route}`, { recursive: true });
    copyFileSync('dist/index.html', `dist/${route}/index.html`);
  }
  copyFileSync('dist/index.html', 'dist/404.html');
}
