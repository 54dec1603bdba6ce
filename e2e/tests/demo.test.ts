import { startDemo, type Demo } from '../../demo/src/start-demo';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

let demo: Demo | undefined;
test.afterEach(() => demo?.stop());

test('the restarted demo: a customer writes on the stand-in’s page, and the reply turns to read', async ({
  browser,
  watchErrors,
}, testInfo) => {
  test.slow();
  const options = { folder: testInfo.outputPath('demo'), port: 0, standinPort: 0, say: () => {} };
  demo = await startDemo(options);
  const visitor = await browser.newPage();
  await visitor.goto(demo.bed.standin.url);
  await expect(visitor.getByRole('button', { name: 'Dana Fox' })).toBeVisible();
  await expect(visitor.getByRole('link', { name: 'Phone' }), 'no played call still rings').toHaveText(
    'Phone',
  );
  await visitor.close();
  await demo.stop();
  demo = await startDemo(options);

  const context = await browser.newContext({ baseURL: demo.bed.server.url });
  watchErrors(context);
  const agent = await context.newPage();
  await signIn(agent, { email: 'omar@example.com', password: demo.password });
  await expect(agent.getByText('Could it come on Friday instead?')).toBeVisible();
  await photograph(agent, 'demo-inbox');

  const customer = await context.newPage();
  await customer.setViewportSize({ width: 1200, height: 760 });
  await customer.goto(demo.bed.standin.url);
  const question = 'Is <b>this</b> in stock?';
  await customer.getByRole('textbox', { name: 'Message' }).fill(question);
  await customer.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(customer.getByRole('log')).toContainText(question);

  await agent.getByRole('button', { name: /^Sam Carter, 1 unread/ }).click();
  await agent.getByPlaceholder(/^Message/).fill('Yes, in oak.');
  await agent.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(customer.getByRole('log')).toContainText('Yes, in oak.');
  await expect(agent.getByText(/\bRead\b/)).toBeVisible();

  await customer.getByRole('button', { name: 'Record' }).click();
  await expect(customer.getByText('Recording…')).toBeVisible();
  await customer.getByRole('button', { name: 'Discard' }).click();
  await customer.getByRole('button', { name: 'Dana Fox' }).click();
  await expect(customer.getByRole('link', { name: 'Delivery-guide.txt' })).toBeVisible();
  await photograph(customer, 'standin');
  await context.close();
});
