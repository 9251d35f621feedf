// Runs Expo's CLI with APP_VARIANT set, which an npm script cannot do in every shell.
process.env.APP_VARIANT = 'development';
require('expo/bin/cli');
