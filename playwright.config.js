const { launchOptions } = require('./scripts/chromium');

const PORT = Number(process.env.PORT ?? 8091);
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = {
    testDir: 'tests/browser',
    timeout: 120000,
    expect: { timeout: 20000 },
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    use: { baseURL, launchOptions, viewport: { width: 390, height: 844 }, actionTimeout: 20000 },
    webServer: { command: `node scripts/serve_web.js ${PORT}`, url: baseURL },
};
