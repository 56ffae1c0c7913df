/** A phone runs one copy of an app. */
export async function becomeSoleInstance(_onWaiting: () => void): Promise<void> {}
