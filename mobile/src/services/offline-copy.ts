/** An installed app opens without a network as it is. */
export async function keepOfflineCopy(): Promise<void> {}
