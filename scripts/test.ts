import { ensureChromium } from './chromium';
import { bundleFunctions } from './functionsBundle';
import { main, runTool } from './processes';

async function playwright(projects: string[], args: string[]): Promise<void> {
  await ensureChromium();
  await runTool(['playwright', 'test', ...projects.map((project) => `--project=${project}`), ...args]);
}

const STEPS = {
  async lint() {
    await runTool(['eslint', '.', '--max-warnings=0']);
    await runTool(['tsc', '--noEmit']);

    bundleFunctions();
    await runTool(['tsc', '--project', 'functions']);
    await runTool(['knip']);
    await runTool(['knip', '--cycles']);
  },
  jest: (args) => runTool(['jest', ...args]),
  bundles: () =>
    runTool(
      [
        'expo',
        'export',
        '-p',
        'ios',
        '-p',
        'android',
        '--no-bytecode',
        '--no-minify',
        '--output-dir',
        'dist/phones',
      ],
      { quiet: true },
    ),
  browser: (args) => playwright(['rules', 'e2e'], args),
  e2e: (args) => playwright(['e2e'], args),
  rules: (args) => playwright(['rules'], args),
  screenshots: (args) => playwright(['screenshots'], args),
} satisfies Record<string, (args: string[]) => Promise<void>>;

main(async ([only, ...args]) => {
  if (only) return STEPS[only as keyof typeof STEPS](args);
  for (const step of ['lint', 'jest', 'bundles', 'browser'] as const) {
    console.time(step);
    await STEPS[step]([]);
    console.timeEnd(step);
  }
});
