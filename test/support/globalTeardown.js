import { dropDatabase } from './databases';

export default async function finishTestRun() {
  await dropDatabase(process.env.TEST_TEMPLATE_DATABASE);
}
