import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';
import { leaveMeetup, removeParticipant } from '../../api/meetups';
import { createReport } from '../../api/safety';
import { openDialer } from '../../device/dialer';
import { refreshAccount } from '../live/accountChanges';
import { showError } from '../toast';
import { setBlocked } from './blocks';

/** What the sheet is open for. No screen holds it, since a lost seat can take one away. */
export const useSafetySheet = create(() => ({ opened: null, unsaved: false }));

/**
 * Opens the sheet that blocks, reports and leaves. It is about `messageId` (sent by `person`), or
 * else `person`, or else with `aboutMeetup` the meetup. With only `meetupId`, and its `host` if
 * known, the member chooses. `reason` and `block` say what starts chosen.
 */
export const openSafety = (opened) => useSafetySheet.setState({ opened, unsaved: false });
export const closeSafety = () => openSafety(null);
export const setSafetyUnsaved = (unsaved) => useSafetySheet.setState({ unsaved });

export const callPolice = () => openDialer('112').catch(() => showError('dialer_unavailable'));

async function part({ kind, meetups }, person) {
  const remove = (id) =>
    removeParticipant(id, person.id).catch((error) => {
      // They have gone already.
      if (error.code !== 'not_participant') throw error;
    });
  await Promise.all(meetups.map(({ id }) => (kind === 'leave' ? leaveMeetup(id) : remove(id))));
  refreshAccount({ changed: 'meetups' });
}

/**
 * The report goes first, while its evidence is still the member's to see. A removal, which bars a
 * return, comes before the block that would end the same seat. Leaving comes after it, so that it
 * counts toward no limit. A step that fails stops no other, and each is harmless when repeated.
 */
async function act({ report, block, exit, person }) {
  const steps = {
    report: report && (() => createReport(report)),
    remove: exit?.kind === 'remove' && (() => part(exit, person)),
    block: block && (() => setBlocked({ userId: person.id, blocked: true })),
    leave: exit?.kind === 'leave' && (() => part(exit, person)),
  };
  const outcome = { done: [], error: null };
  for (const [name, step] of Object.entries(steps).filter(([, step]) => step)) {
    try {
      await step();
      outcome.done.push(name);
    } catch (error) {
      outcome.error ??= error;
    }
  }
  return outcome;
}

/** A mutation that resolves to the steps that are `done`, and the `error` of one that is not. */
export const useSafetyActions = () => useMutation({ mutationFn: act });
