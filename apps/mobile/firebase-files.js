const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Without its files Firebase fails the native build, so it is then left out. With one missing, its plugin says which. */
const hasFirebase = Object.values(FIREBASE_FILES).some((file) => existsSync(join(__dirname, file)));

module.exports = { FIREBASE_FILES, hasFirebase };
