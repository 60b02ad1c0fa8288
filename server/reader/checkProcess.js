import { inspectFiles } from './inspect.js';
import { serveTasks } from './isolation/serve.js';

serveTasks(inspectFiles);
