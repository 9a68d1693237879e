// `npm run build:web`: builds the web app if its sources have changed.
import { main } from './run.js';
import { ensureWebBuild } from './webBuild.js';

await main(ensureWebBuild);
