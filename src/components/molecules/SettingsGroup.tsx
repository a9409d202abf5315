import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '../atoms/Card';
import { Txt } from '../atoms/Txt';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <Txt role="heading" variant="section" className="mt-2 px-1">
        {title}
      </Txt>
      <Card className="py-1">{children}</Card>
    </>
  );
}
