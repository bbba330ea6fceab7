import {loadDemoData} from '../../dev/demo/loadDemoData';
import {stack} from './stack';

/** Playwright passes the variables that a global setup sets on to its workers. */
export default async function loadScreenshotData(): Promise<void> {
  process.env.DEMO_CONTEXT_JSON = JSON.stringify(await loadDemoData(stack));
}
