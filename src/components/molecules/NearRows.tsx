import {
  Fragment,
  type ReactElement,
  type ReactNode,
  startTransition,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormScrolling } from './FormScroll';

/** How many screens above and below the window are drawn ahead. */
const REACH = 1.5;

function Gap({ height, onNear }: { height: number; onNear: () => void }): ReactElement {
  const view = useRef<View>(null);
  const screen = useWindowDimensions().height;
  const look = (): void =>
    view.current?.measureInWindow((_left, top, width) => {
      // A screen that lies beneath another may have no size.
      const isNear = width > 0 && top + height > -REACH * screen && top < (1 + REACH) * screen;
      if (isNear) startTransition(onNear);
    });
  useFormScrolling(look);
  return <View ref={view} collapsable={false} style={{ width: '100%', height }} onLayout={look} />;
}

interface NearRowsProps<Row> {
  rows: readonly Row[];
  /** No line of rows is lower than this. */
  lineHeight: number;
  perLine?: number;
  /** A row that is drawn wherever it lies, such as one that is to get the focus. */
  wantedId?: string;
  renderRow: (row: Row, index: number) => ReactNode;
}

/**
 * Rows inside a `FormScroll`, drawn a screenful at a time as they come near. Unlike those of a
 * virtual list they then stay, so no field loses its text or focus.
 */
export function NearRows<Row extends { id: string }>({
  rows,
  lineHeight,
  perLine = 1,
  wantedId,
  renderRow,
}: NearRowsProps<Row>): ReactNode {
  const screen = useWindowDimensions().height;
  const [screenful] = useState(Math.ceil(screen / lineHeight) * perLine);
  const [drawn, setDrawn] = useState([0]);
  const draw = (part: number): void =>
    setDrawn((parts) => (parts.includes(part) ? parts : [...parts, part]));
  const wanted = Math.floor(rows.findIndex(({ id }) => id === wantedId) / screenful);
  if (wanted >= 0 && !drawn.includes(wanted)) draw(wanted);

  return rows.flatMap((row, index) => {
    const part = Math.floor(index / screenful);
    if (drawn.includes(part)) return <Fragment key={row.id}>{renderRow(row, index)}</Fragment>;
    if (index % screenful > 0) return [];
    const lines = Math.ceil(Math.min(screenful, rows.length - index) / perLine);
    return <Gap key={part} height={lines * lineHeight} onNear={() => draw(part)} />;
  });
}
