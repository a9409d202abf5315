import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

import { drawOnPad } from '../../../test/device';
import type { SignaturePadHandle } from './contract';
import { SignaturePad } from './SignaturePad';

const png = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 255);

function showPad() {
  const ref = createRef<SignaturePadHandle>();
  const onStrokeStart = jest.fn();
  render(<SignaturePad ref={ref} accessibilityLabel="Sign here" onStrokeStart={onStrokeStart} />);
  return { pad: ref.current!, onStrokeStart };
}

it('reads null until something is drawn, and again once cleared', async () => {
  const { pad, onStrokeStart } = showPad();
  expect(await pad.read()).toBeNull();
  act(() => drawOnPad(png));
  expect(onStrokeStart).toHaveBeenCalledTimes(1);
  expect(await Promise.all([pad.read(), pad.read()])).toEqual([png, png]);
  pad.clear();
  expect(await pad.read()).toBeNull();
});

it('keeps the canvas at its size when the keyboard takes room', () => {
  showPad();
  for (const height of [300, 120]) {
    fireEvent(screen.getByTestId('signature-pad'), 'layout', {
      nativeEvent: { layout: { width: 320, height } },
    });
  }
  const [canvasFrame] = screen.getByTestId('signature-pad').children;
  expect(canvasFrame.props.style).toContainEqual({ minWidth: 320, minHeight: 300 });
});

it('takes taps for no signature, even with a finger that slips', async () => {
  const { pad } = showPad();
  act(() => drawOnPad(png));
  const taps = [
    { points: [{ x: 20, y: 20 }] },
    {
      points: [
        { x: 200, y: 90 },
        { x: 206, y: 94 },
      ],
    },
  ];
  const reading = pad.read();
  screen.UNSAFE_getByType(WebView).props.onMessage({ nativeEvent: { data: JSON.stringify(taps) } });
  expect(await reading).toBeNull();
});
