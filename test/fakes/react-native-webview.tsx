/** A web view that runs no page, and answers as react-native-signature-canvas's page would. */
import { Buffer } from 'node:buffer';

import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';

import { device } from './deviceState';

interface WebViewProps {
  ref: Ref<{ injectJavaScript(script: string): void }>;
  onMessage(event: { nativeEvent: { data: string } }): void;
  onLoadEnd(): void;
}

const ONE_LINE = {
  points: [
    { x: 30, y: 30 },
    { x: 200, y: 90 },
  ],
};

export function WebView({ ref, onMessage, onLoadEnd }: WebViewProps) {
  const drawing = useRef<string | null>(null);
  const post = (data: string) => onMessage({ nativeEvent: { data } });

  const finishLoading = useEffectEvent(onLoadEnd);
  const draw = useEffectEvent((png: Uint8Array) => {
    drawing.current = `data:image/png;base64,${Buffer.from(png).toString('base64')}`;
    post('BEGIN');
    post('END');
  });

  useEffect(() => {
    finishLoading();
    device.drawOnPad = (png) => draw(png);
    return () => {
      device.drawOnPad = null;
    };
  }, []);

  useImperativeHandle(ref, () => ({
    injectJavaScript(script) {
      if (script.startsWith('clearSignature(')) drawing.current = null;
      if (script.startsWith('getData(')) {
        void Promise.resolve(JSON.stringify(drawing.current ? [ONE_LINE] : [])).then(post);
      }
      if (script.startsWith('readSignature(')) {
        void Promise.resolve(drawing.current ?? 'EMPTY').then(post);
      }
    },
  }));

  return null;
}
