import { openSettings } from 'expo-linking';

export const openSystemSettings: (() => Promise<void>) | null = openSettings;
/** Whether a search for gauges may start without a tap. */
export const SEARCHES_UNASKED: boolean = true;
