// Serves the web export from dist as plain files, with no special headers.
const { createServer } = require('node:http');
const serveFiles = require('serve-handler');

const port = Number(process.argv[2] ?? 8090);

createServer((request, response) => serveFiles(request, response, { public: 'dist' })).listen(
    port,
    '127.0.0.1',
    () => console.log(`http://127.0.0.1:${port}`),
);
