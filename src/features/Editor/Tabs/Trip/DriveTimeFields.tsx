import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { FieldPair } from '@/components/molecules/FieldPair';
import { ToggleRow } from '@/components/molecules/ListRow';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { clockKind } from '@/domain/input/clock';
import { clockOf } from '@/domain/moments';
import {
  canCountAsTravel,
  countsAsTravel,
  type DriveEnd,
  withDriveClock,
  withTravelHours,
} from '@/domain/record/driveTimes';
import { bareEnd, bareStart } from '@/domain/record/typedClock';
import type { Segment } from '@/domain/record/types';
import { useTranslation } from '@/i18n';
import { useSetCountsTravelMutation } from '@/store/api/directory';

import { RowValue } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';

interface DriveTimeProps {
  leg: Segment;
  readOnly?: boolean;
}

/** Its setting is remembered for the record's client. */
export function TravelHoursSwitch({ leg, readOnly }: DriveTimeProps): ReactElement | null {
  const { t } = useTranslation();
  const record = useRecord();
  const { edit } = useEditor();
  const { attempt } = useFeedback();
  const [remember] = useSetCountsTravelMutation();
  const isOn = countsAsTravel(record, leg.id);
  if (!isOn && !canCountAsTravel(record, leg)) return null;

  const change = async (countsTravel: boolean): Promise<void> => {
    const id = record.clientId;
    const isDone = await edit((draft) => withTravelHours(draft, leg.id, countsTravel));
    if (isDone && id && id !== PRIVATE_CLIENT_ID)
      await attempt(() => remember({ id, countsTravel }).unwrap());
  };
  return (
    <ToggleRow
      className="-mx-3"
      title={t('tour.countAsTravel')}
      isOn={isOn}
      disabled={readOnly}
      onChange={change}
    />
  );
}

export function DriveTimeFields({ leg, readOnly }: DriveTimeProps): ReactElement {
  const { hour12 } = useFormat().region;
  const meant =
    (which: DriveEnd) =>
    (typed: number): number =>
      which === 'arrival' && leg.departure
        ? bareEnd(typed, clockOf(leg.departure), hour12) % minutesInDay
        : bareStart(typed, null, hour12);

  return (
    <>
      <FieldPair>
        {(['departure', 'arrival'] as const).map((which) => (
          <RowValue
            key={which}
            place={{ section: 'trip', rowId: leg.id }}
            field={which}
            next={which === 'departure' ? 'arrival' : undefined}
            kind={clockKind('start', meant(which))}
            value={leg[which] && clockOf(leg[which])}
            readOnly={readOnly}
            write={(draft, clock, _text, { zone }) =>
              withDriveClock(draft, leg.id, which, clock, zone)
            }
          />
        ))}
      </FieldPair>
      <TravelHoursSwitch leg={leg} readOnly={readOnly} />
    </>
  );
}
