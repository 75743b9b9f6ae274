import { diagnose } from '@/linkCheck/diagnosis';
import { factsOf } from '@/linkCheck/facts';
import { gatherEvidence } from '@/redux/linkCheckThunks';

/** What the Link check screen would show now. */
export function readLinkCheck({ store }) {
  const evidence = store.dispatch(gatherEvidence());
  const { steps, ...verdict } = diagnose(evidence);
  const facts = factsOf(evidence).flatMap((group) => group.facts);
  return {
    ...verdict,
    failedAt: steps.filter(({ state }) => state === 'failed').map(({ label }) => label),
    results: steps.map(({ result }) => result),
    facts: Object.fromEntries(facts.map(({ label, value }) => [label, value])),
    notes: Object.fromEntries(facts.map(({ label, notes }) => [label, notes])),
    recording: evidence.recording,
  };
}
