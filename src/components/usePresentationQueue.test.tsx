import { act, renderHook } from '@testing-library/react-native';

import { usePresentationQueue } from './usePresentationQueue';

function renderRequestedModal(onHidden?: () => void) {
  return renderHook((isRequested: boolean) => usePresentationQueue(isRequested, onHidden), {
    initialProps: true,
  });
}

test('presents a single modal at once', async () => {
  const modal = await renderRequestedModal();
  expect(modal.result.current.isPresented).toBe(true);
});

test('a modal waits while another is showing', async () => {
  await renderRequestedModal();
  const second = await renderRequestedModal();
  expect(second.result.current.isPresented).toBe(false);
});

test('a modal waits while another is closing', async () => {
  const first = await renderRequestedModal();
  const second = await renderRequestedModal();
  await first.rerender(false);
  expect(second.result.current.isPresented).toBe(false);
});

test('a waiting modal opens when the other has left the screen', async () => {
  const first = await renderRequestedModal();
  const second = await renderRequestedModal();
  await first.rerender(false);
  await act(async () => first.result.current.finishPresentation());
  expect(second.result.current.isPresented).toBe(true);
});

test('a waiting modal opens when the other unmounts', async () => {
  const first = await renderRequestedModal();
  const second = await renderRequestedModal();
  await first.unmount();
  expect(second.result.current.isPresented).toBe(true);
});

test('a request that is withdrawn while it waits calls onHidden once', async () => {
  const onHidden = jest.fn();
  await renderRequestedModal();
  const second = await renderRequestedModal(onHidden);
  await second.rerender(false);
  expect(onHidden).toHaveBeenCalledTimes(1);
});
