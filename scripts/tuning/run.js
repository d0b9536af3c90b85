// Measures what the solver's limits rest on, and prints each beside the value in use.
// Usage: npm run tune -- [part ...], once scripts/reference_data/fetch_corpora.sh has run.
const { buildSync } = require('esbuild');
const { execFileSync } = require('node:child_process');

const PARTS = ['verdict', 'restarts'];

const asked = PARTS.filter((part) => process.argv.includes(part));
for (const part of asked.length > 0 ? asked : PARTS) {
    console.log(`\n## ${part}\n`);
    const [bundle] = buildSync({
        stdin: { contents: `import { tune } from './${part}'; tune();`, resolveDir: __dirname },
        banner: { js: 'globalThis.print = console.log;' },
        bundle: true,
        platform: 'node',
        write: false,
    }).outputFiles;
    execFileSync(process.execPath, { input: bundle.text, stdio: ['pipe', 'inherit', 'inherit'] });
}
