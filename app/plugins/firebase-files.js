const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) => (existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined);

/** Each platform's Firebase config file, if there is one. Without it, that platform is built without Firebase. */
module.exports = { ios: ifPresent('GoogleService-Info.plist'), android: ifPresent('google-services.json') };
