import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { hasPresentDogs } from '@dog-walker/domain/visits/VisitDraft.ts';
import { uniqBy } from 'es-toolkit';
import { calculateHouseholdCharges, type PricedHousehold } from '../../../data/visits/households.ts';

/** `sitNotes` is for a sit that is under way: it has neither times nor a charge. */
export type VisitLogMode = 'log' | 'edit' | 'sitNotes';

interface VisitLogLabels {
  title: string;
  /** What saving does to the ledger. */
  summary: string;
  submitLabel: string;
}

export function describeVisitLog(mode: VisitLogMode, households: readonly PricedHousehold[]): VisitLogLabels {
  if (mode === 'sitNotes') {
    return { title: 'Notes and photos', summary: 'Nothing is charged until you check out', submitLabel: 'Save notes' };
  }

  const amountText = formatPence(sumAmountsPence(households.flatMap(calculateHouseholdCharges)));
  const chargedHouseholds = households.filter(({ draft }) => hasPresentDogs(draft));
  const [firstClient, ...otherClients] = uniqBy(
    chargedHouseholds.map(({ client }) => client),
    (client) => client.id,
  );
  const accountText =
    otherClients.length > 0 ? `across ${otherClients.length + 1} clients` : `to ${firstClient?.name}’s account`;
  const summary = firstClient
    ? `${mode === 'edit' ? 'Charges' : 'Adds'} ${amountText} ${accountText}`
    : 'No dogs are included';

  if (mode === 'edit') return { title: 'Edit visit', summary, submitLabel: 'Save changes' };
  if (households.length > 1) return { title: 'Log group walk', summary, submitLabel: 'Save visits' };
  return {
    title: households[0]?.draft.plan.type === 'sit' ? 'Check out' : 'Log visit',
    summary,
    submitLabel: 'Save visit',
  };
}
