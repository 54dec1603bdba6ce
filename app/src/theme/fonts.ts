/** On a phone Inter is built into the app by app.config.ts, so there is nothing to load. */
export function loadFonts(): void {}
