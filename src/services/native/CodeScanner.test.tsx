import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CodeScanner } from './CodeScanner';

async function renderScanner() {
  const onScan = jest.fn();
  render(<CodeScanner onScan={onScan} />);
  // The library loads its camera lazily.
  await act(async () => {});
  return { onScan, camera: screen.UNSAFE_getByType('CKCamera') };
}

test("a code's text is reported", async () => {
  const { onScan, camera } = await renderScanner();

  fireEvent(camera, 'readCode', {
    nativeEvent: { codeStringValue: 'curlew://pay/1' },
  });

  expect(onScan).toHaveBeenCalledWith('curlew://pay/1');
});
