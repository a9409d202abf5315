import { type ReactElement, useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from './contract';
import { signaturePen, SigningSurface } from './SigningSurface';
import { isWriting, type Stroke } from './strokes';

/** Strips the library's page down to its canvas. */
const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none; bottom: 0;
  }
  .m-signature-pad--footer, img { display: none; }`;

/** Ink too faint to see is trimmed to nothing, which the library reports as "data:,". */
function bytesOf(dataUri: string): Uint8Array | null {
  const base64 = dataUri.slice(dataUri.indexOf(',') + 1);
  return base64 ? Uint8Array.from(atob(base64), (c) => c.charCodeAt(0)) : null;
}

export function SignaturePad({
  ref,
  accessibilityLabel,
  onStrokeStart,
}: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  const hasInk = useRef(false);
  const readers = useRef<((png: Uint8Array | null) => void)[]>([]);

  function answer(png: Uint8Array | null): void {
    for (const resolve of readers.current.splice(0)) resolve(png);
  }

  /** Also runs when the system has restarted the web view, which then owes no answer. */
  function becomeEmpty(): void {
    hasInk.current = false;
    answer(null);
  }

  useImperativeHandle(ref, () => ({
    clear(): void {
      hasInk.current = false;
      canvas.current?.clearSignature();
    },
    async read(): Promise<Uint8Array | null> {
      // A web view that is still loading would never reply.
      if (!hasInk.current) return null;
      return new Promise((resolve) => {
        readers.current.push(resolve);
        canvas.current?.getData();
      });
    },
  }));

  return (
    <SigningSurface accessibilityLabel={accessibilityLabel}>
      <SignatureCanvas
        {...signaturePen}
        ref={canvas}
        imageType="image/png"
        trimWhitespace
        webStyle={BARE_CANVAS}
        webviewProps={{ cacheEnabled: false }}
        onBegin={() => {
          hasInk.current = true;
          onStrokeStart?.();
        }}
        onGetData={(strokes) =>
          isWriting(JSON.parse(strokes) as Stroke[])
            ? canvas.current?.readSignature()
            : answer(null)
        }
        onOK={(dataUri) => answer(bytesOf(dataUri))}
        onEmpty={becomeEmpty}
        onLoadEnd={becomeEmpty}
      />
    </SigningSurface>
  );
}
