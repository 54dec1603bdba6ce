import { named } from '../../../demo/src/company';
import { enter, type Leg } from './stage';

export const calls: Leg = async (guide, stage) => {
  const { carrier } = named(stage.harbour.virtualNumbers, 'maya');
  await enter(guide, stage, 'calls');
  await guide.stop('calls', guide.page.getByTestId('call'));
  await guide.press('calls.dial');
  await guide.find('textbox', 'calls.nameOrNumber').fill('0207946043');
  await guide.stop('dialler', guide.named('Ravi Shah'));
  await guide.leave();

  // Hung up and rung again, so that no time spent at the stop lets the call ring out.
  const unanswered = await carrier.ring('+15550100');
  await guide.stopAt('call-incoming', 'notifications.incoming');
  await carrier.hangUp(unanswered);
  await guide.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await carrier.ring('+15550100');
  await guide.press('calls.accept');
  await guide.stop('call', guide.page.getByRole('timer'));
  await guide.press('calls.keypad');
  await guide.named('4').click();
  await guide.stop('call-keypad', guide.find('group', 'calls.keypad'));
  await guide.press('calls.keypad');

  const second = await carrier.ring('+447700900203');
  await guide.stop('call-second', guide.find('button', 'calls.endAndAccept'));
  await carrier.hangUp(second);
  await guide.leave(() => guide.press('calls.minimise'));
  await guide.stop('call-minimised', guide.find('button', 'calls.hangUp'));
  await guide.press('calls.hangUp');
  await guide.page.getByRole('timer').waitFor({ state: 'hidden' });
};
