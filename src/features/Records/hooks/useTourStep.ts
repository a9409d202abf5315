import { useFeedback } from '@/context/feedback';
import type { JobRecord } from '@/domain/record/types';
import type { TourStep } from '@/domain/tour/steps';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { stepTour } from '@/store/tour';

/** Takes a step of the day, and resolves to the record that it ended on. Null if it failed. */
export function useTourStep(): (step: TourStep) => Promise<JobRecord | null> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt, dismissNotice } = useFeedback();

  return async (step) => {
    let record: JobRecord | null = null;
    dismissNotice();
    await attempt(async () => {
      record = await dispatch(stepTour(step, t('tour.purpose', { returnObjects: true })));
    });
    return record;
  };
}
