import fc from 'fast-check';
import { FRAME_MS, hardware, momentsIn } from '../../../test/voice/audio-hardware';
import { bytesOf, dana, mei, VoicePhone, wait } from '../../../test/voice/voice-phone';
import { UNDO_MS } from '../../lib/voice/timing';

const gestures = ['hold', 'hold', 'activate', 'activate', 'lock', 'pause', 'send', 'remove', 'undo', 'leave'];
const events = ['allow', 'allow', 'refuse', 'call', 'background', 'switch', 'expire', 'crash', 'cancelSend'];

const step = fc.record({
  action: fc.constantFrom(...gestures, ...events),
  to: fc.constantFrom(dana, dana, mei),
  // Null runs the next step in the same tick, before any promise has settled.
  thenMs: fc.constantFrom(null, 0, 30, 400, 1600, 2500, 2500),
});

/** Longer than the 1 s minimum by the tenth of a second at which it is read. */
const SURELY_A_NOTE = 1200 / FRAME_MS;

test('in any order of events the microphone goes off, nothing is dropped unasked, and the recipient holds', async () => {
  let checkedTakes = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 25 }),
      fc.constantFrom('granted', 'granted', 'undetermined'),
      fc.constantFrom(0, 80),
      async (steps, permission, prepareMs) => {
        const phone = await VoicePhone.open();
        Object.assign(hardware, { permission, prepareMs });
        const starts: { at: number; conversationId: string }[] = [];
        const removedAt = { dana: -1, mei: -1 };
        const sendsAsked = { dana: 0, mei: 0 };
        const recording = () => phone.recorder.store.getState().recording;

        for (const { action, to, thenMs } of steps) {
          const { recorder } = phone;
          const { conversationId } = to;
          if (action === 'hold' || action === 'activate') {
            if (!recording()) starts.push({ at: Date.now(), conversationId });
            recorder.start(to, action === 'hold' ? 'held' : 'locked');
          }
          if (action === 'lock') recorder.lock();
          if (action === 'pause') recorder.pause();
          if (action === 'send') sendsAsked[conversationId] += 1;
          if (action === 'send') recorder.send(conversationId);
          if (action === 'remove' || action === 'cancelSend') removedAt[conversationId] = Date.now();
          if (action === 'remove') recorder.remove(conversationId);
          if (action === 'undo') recorder.undoRemove(conversationId);
          if (action === 'leave') recorder.leave(conversationId);
          if (action === 'allow' || action === 'refuse') hardware.answerPrompt(action === 'allow');
          if (action === 'call') hardware.interrupt();
          if (action === 'background') phone.background();
          if (action === 'switch') phone.switchWorkspace();
          if (action === 'expire') await phone.expireAndSignIn();
          if (action === 'crash') await wait(0).then(() => phone.crash());
          const unsent = phone.queued.find((item) => item.conversationId === conversationId);
          if (action === 'cancelSend' && unsent) recorder.cancelSend(unsent);

          if (action === 'call' || action === 'background') await wait(300).then(() => phone.foreground());
          if (thenMs === null) continue;
          await wait(thenMs);
          expect(hardware.recorders.size).toBeLessThanOrEqual(1);
          if (!recording() && thenMs > prepareMs) expect(hardware.microphoneOn()).toBe(false);
        }
        phone.recorder.pause();
        hardware.answerPrompt(true);
        await wait(UNDO_MS + 1000);
        expect([hardware.recorders.size, hardware.players.size, hardware.screenKeptOn]).toEqual([
          0,
          0,
          false,
        ]);

        const recipientAt = (moment: number) => starts.findLast(({ at }) => at <= moment).conversationId;
        const kept: number[] = [];
        for (const to of [dana, mei]) {
          const sent = phone.queued.filter((item) => item.conversationId === to.conversationId);
          expect(sent.length).toBeLessThanOrEqual(sendsAsked[to.conversationId]);
          sent.forEach((item) => expect(item.workspaceId).toBe(to.workspaceId));
          const moments = [...sent.map(({ media }) => media), phone.draft(to)].flatMap((note) =>
            momentsIn(bytesOf(note?.files)),
          );
          expect(moments.filter((moment) => recipientAt(moment) !== to.conversationId)).toEqual([]);
          kept.push(...moments);
        }
        expect(new Set(kept).size).toBe(kept.length);
        for (const take of hardware.takes.map(momentsIn)) {
          if (take.length < SURELY_A_NOTE || removedAt[recipientAt(take[0])] >= take[0]) continue;
          expect(take.filter((moment) => !kept.includes(moment))).toEqual([]);
          checkedTakes += 1;
        }
      },
    ),
    { seed: 4, numRuns: 200 },
  );
  expect(checkedTakes).toBeGreaterThan(50);
});
