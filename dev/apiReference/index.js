import { writeFile } from 'node:fs/promises';
import { API_REFERENCE_FILE, apiReference } from './page.js';

await writeFile(API_REFERENCE_FILE, apiReference());
