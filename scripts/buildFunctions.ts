import { bundleFunctions } from './functionsBundle';
import { main } from './processes';

main(bundleFunctions);
