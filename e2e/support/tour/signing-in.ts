import type { Leg } from './stage';

export const signingIn: Leg = async (guide, { bed, harbour, maya }) => {
  const { page } = guide;
  await page.goto('/');
  await guide.stop('sign-in', guide.find('button', 'signIn.useCode'));
  await guide.peek('languages', guide.find('button', 'language.current'), 'language.title');

  const newcomer = await bed.createAccount('Jonas Weber', { email: 'jonas.weber@example.com' });
  await guide.signIn({ ...newcomer, password: 'not the password' });
  await guide.stop('sign-in-refused', guide.text('common.error.invalid_credentials'));
  await guide.press('signIn.useCode');
  await guide.find('textbox', 'signIn.code.label').fill('481');
  await guide.stop('code', guide.text('signIn.code.title'));

  await guide.signIn(newcomer);
  await guide.stop('no-workspace', guide.text('workspaces.none'));
  await guide.press('settings.signOut.action');
  await guide.stopAt('sign-out', 'settings.signOut.title');
  await guide.leave(() => guide.press('settings.signOut.action'));
  await guide.find('textbox', 'signIn.email').waitFor();

  await guide.signIn(maya);
  await guide.stop('workspaces', guide.named(harbour.name));
};
