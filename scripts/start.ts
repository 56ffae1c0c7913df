import { APP_URL, launch } from './launch';
import { main } from './processes';

main(async (args) => {
  console.log('Starting. The first build takes a minute or two.');
  await launch({ keepData: !args.includes('--throwaway') });
  console.log(`\nGrip Strength is at ${APP_URL}\nPress Ctrl+C to stop.`);
});
