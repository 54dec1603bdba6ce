/** A browser plays through whatever the system has chosen. */
export async function askForHeadsets(): Promise<void> {}
