/** The paths that open the phone app when it is installed. The app and the server both declare them. */
export const APP_LINK_PATH_PREFIXES = [
  '/share/',
  '/join/',
  '/events/',
  '/communities/',
  '/sign-in/',
];
