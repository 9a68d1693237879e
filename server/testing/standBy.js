// Preloaded into `wellbeing serve`: loads its code, then holds it back until its input is closed.
import { text } from 'node:stream/consumers';
import '../cli/serve.js';

await text(process.stdin);
