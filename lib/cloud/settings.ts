export interface CloudSettings {
  projectId: string;
  apiKey: string;
  emulatorHost: string | null;
}

type Given = Partial<Record<keyof CloudSettings, string>>;

/** Null when the build names no usable project. Emulators speak plain HTTP, so they are never a fallback. */
export function cloudSettings(
  { projectId, apiKey, emulatorHost }: Given,
  tlsOnly: boolean,
): CloudSettings | null {
  if (!projectId || !apiKey) return null;
  if (emulatorHost && !tlsOnly) return { projectId, apiKey, emulatorHost };
  return projectId.startsWith('demo-') ? null : { projectId, apiKey, emulatorHost: null };
}
