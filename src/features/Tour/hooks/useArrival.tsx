import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useRef, useState } from 'react';

import { useFeedback } from '@/context/feedback';
import { useSaveSettings } from '@/context/useSaveSettings';
import type { JobRecord } from '@/domain/record/types';
import { stillToAsk } from '@/domain/tour/arrival';
import type { TourFacts, TourState } from '@/domain/tour/state';
import type { Destination } from '@/domain/tour/steps';
import { useTourStep } from '@/features/Records/hooks/useTourStep';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useWhereaboutsQuery } from '@/store/api/memory';
import { useSettings } from '@/store/api/settings';

import { ArrivalDetails } from '../components/ArrivalDetails';
import { ArriveSheet } from '../components/ArriveSheet';
import { PlaceForm } from '../components/PlaceForm';
import { StopScope } from '../components/StopScope';

interface Arrival {
  /** Asks where, unless the drive was headed somewhere and `elsewhere` is not set. */
  arrive(elsewhere?: boolean): unknown;
  /** From the present stop, or afterwards from an earlier day's. */
  driveHome(retoldAfter?: JobRecord): unknown;
  sheets: ReactNode;
}

/** The steps that may have to ask something, and their sheets. */
export function useArrival(facts: TourFacts, state: TourState): Arrival {
  const { t } = useTranslation();
  const { vehicles } = useDirectory();
  const { attempt } = useFeedback();
  const saveSettings = useSaveSettings();
  const { homeBase } = useSettings();
  const step = useTourStep();
  const [sheet, setSheet] = useState<'where' | { id: string; legId: string } | null>(null);
  // A home base that was only guessed from where a day began is confirmed before the first way there.
  const [homeward, setHomeward] = useState<{ retoldAfter?: JobRecord } | null>(null);
  const leg = state.name === 'driving' ? state.leg : undefined;
  // Read during the drive, so that Arrive opens with its list.
  useWhereaboutsQuery(leg ? undefined : skipToken, { selectFromResult: () => ({}) });
  const close = (): void => setSheet(null);

  // A drive that is told afterwards is over already, so its question comes at once.
  const [askedForId, setAskedForId] = useState(leg?.id);
  if (leg && leg.id !== askedForId) {
    setAskedForId(leg.id);
    if (state.record?.isRetold && !leg.to) setSheet('where');
  }

  // The sheet stays until the step is through, so that Home is drawn once.
  const isArriving = useRef(false);
  const arriveAt = async (at?: Destination): Promise<void> => {
    if (isArriving.current) return;
    isArriving.current = true;
    if (at?.kind === 'home' && !homeBase)
      await attempt(() => saveSettings({ homeBase: facts.homePlace }));
    const record = await step({ name: 'arrive', at });
    const legId = record?.segments.at(-1)?.id;
    setSheet(
      record && legId && stillToAsk(record, vehicles).length > 0 ? { id: record.id, legId } : null,
    );
    isArriving.current = false;
  };
  const setOffHome = async (retoldAfter?: JobRecord): Promise<void> => {
    if ((await step({ name: 'driveHome', retoldAfter }))?.isRetold) await arriveAt();
  };

  return {
    arrive: (elsewhere) =>
      leg?.to && state.record?.clientId && !elsewhere ? arriveAt() : setSheet('where'),
    driveHome: (retoldAfter) => (homeBase ? setOffHome(retoldAfter) : setHomeward({ retoldAfter })),
    sheets: (
      <>
        {sheet === 'where' && (
          <ArriveSheet
            facts={facts}
            from={leg?.from ?? state.record?.segments.at(-1)?.to ?? facts.homePlace}
            onChoose={arriveAt}
            onClose={close}
          />
        )}
        {homeward && (
          <PlaceForm
            title={t('settings.homeBase')}
            initial={facts.homePlace}
            onSave={async (place) => {
              await saveSettings({ homeBase: place });
              await setOffHome(homeward.retoldAfter);
            }}
            onClose={() => setHomeward(null)}
          />
        )}
        {sheet && typeof sheet === 'object' && (
          <StopScope id={sheet.id}>
            <ArrivalDetails legId={sheet.legId} onClose={close} />
          </StopScope>
        )}
      </>
    ),
  };
}
