// Serves a web export as plain files, with no special headers. Takes the port, and the folder if it is not dist.
const { createServer } = require('node:http');
const serveFiles = require('serve-handler');

const port = Number(process.argv[2] ?? 8090);
const folder = process.argv[3] ?? 'dist';

createServer((request, response) => serveFiles(request, response, { public: folder })).listen(
    port,
    '127.0.0.1',
    () => console.log(`http://127.0.0.1:${port}`),
);
