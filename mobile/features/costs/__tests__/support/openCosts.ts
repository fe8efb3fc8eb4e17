import { buildCost, buildMove } from '../../../../../dev/samples/recordBuilders';
import { openTab } from '../../../../__tests__/support/interactions';
import { createTestServices, renderApp } from '../../../../__tests__/support/renderApp';

export const TRUCK = buildCost({ title: 'Truck', estimatedCents: 80_000, paidCents: 20_000 });

export const DEPOSIT = buildCost({
  title: 'Key deposit',
  category: 'deposits',
  estimatedCents: 50_000,
  paidCents: 50_000,
  refundable: true,
});

export async function openCosts(costs, { isPremium = false, currency = 'USD', locale = {} } = {}) {
  const services = createTestServices();
  services.device.setLocale(locale);
  const records = { move: [buildMove({ currency })], cost: costs };
  const app = await renderApp({ records, isPremium, services });
  await openTab('Costs');
  return app;
}
