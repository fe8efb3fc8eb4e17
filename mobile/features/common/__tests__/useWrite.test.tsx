import { act, renderHook, screen } from '@testing-library/react-native';
import { buildMove } from '../../../../dev/samples/recordBuilders';
import { createTestServices } from '../../../__tests__/support/renderApp';
import { App } from '../../../app/App';
import { useWrite } from '../useWrite';

it('commits a premium write through a function that was returned before the purchase', async () => {
  const services = createTestServices();
  const { result } = renderHook(useWrite, {
    wrapper: ({ children }) => <App services={services}>{children}</App>,
  });
  await screen.findByRole('button', { name: 'Plan my move' });
  const runWrite = result.current;
  const move = buildMove({ moveType: 'college' });
  await act(() => services.billing.grantPremium());

  const isSaved = await act(() => runWrite((writer) => writer.createRecord('move', move.id, move)));

  expect(isSaved).toBe(true);
});
