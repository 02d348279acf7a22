/** React Native for the web cannot set the colour scheme; the app's own theme covers every screen there. */
export function setSystemAppearance() {}
