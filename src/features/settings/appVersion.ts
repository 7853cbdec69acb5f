/** The version in package.json, which is not imported because Metro would bundle the whole file. */
export const APP_VERSION = '1.0.0';
