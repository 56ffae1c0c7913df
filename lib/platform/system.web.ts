export const openSystemSettings: (() => Promise<void>) | null = null;
export const SEARCHES_UNASKED: boolean = false;
