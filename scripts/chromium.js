const which = require('which');

/** How Playwright starts the system's Chromium. Set CHROMIUM to use another Chrome or Chromium. */
exports.launchOptions = {
    executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
    args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
    ],
};
