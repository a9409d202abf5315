import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PillButton } from '@/components/atoms/PillButton';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { Callout } from '@/components/molecules/Callout';
import { NoticeFloor } from '@/components/molecules/NoticeFloor';
import { useNow } from '@/context/useToday';
import type { JobRecord } from '@/domain/record/types';
import { hasWork } from '@/domain/record/work';
import { isBygone, type TourFacts, tourState } from '@/domain/tour/state';
import { SendReportButton } from '@/features/Exports/components/SendReportButton';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useTourStep } from '@/features/Records/hooks/useTourStep';
import { useTranslation } from '@/i18n';

import { useArrival } from '../hooks/useArrival';
import { useTourFacts } from '../hooks/useTourFacts';
import { DockTool } from './DockTool';
import { LastTourLine } from './LastTourLine';
import { StepLine, UndoStepButton } from './StepLine';
import { type JobSeed, RunningJob, StartTimerTool } from './TimerControls';

interface TourDockProps extends PropsWithChildren {
  /** The client and project for a timer that is started without a drive. */
  seed: JobSeed;
}

interface Controls {
  above?: ReactNode;
  beside?: ReactNode;
  main: [label: string, onPress: () => unknown];
}

function Steps({ facts, seed, children }: TourDockProps & { facts: TourFacts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = useTourStep();
  const links = useRecordLinks();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const state = tourState(facts, now);
  const { arrive, driveHome, sheets } = useArrival(facts, state);

  const openJob = (record: JobRecord | null): void => {
    if (record) navigation.navigate('FinishJob', { id: record.id });
  };
  const startDrive = (): unknown => step({ name: 'startDrive' });
  const nextStop = (): unknown => step({ name: 'nextStop' });
  const homeTool = (
    <DockTool icon="home-outline" label={t('tour.driveHome')} onPress={() => driveHome()} />
  );
  const liveDriveTool = (
    <DockTool icon="play-outline" label={t('tour.startDrive')} onPress={startDrive} />
  );
  const shortcuts = (
    <>
      <StartTimerTool seed={seed} />
      <DockTool icon="map-marker-check-outline" label={t('tour.arrive')} onPress={() => arrive()} />
    </>
  );

  const controls = (): Controls => {
    switch (state.name) {
      case 'idle':
        return {
          above:
            facts.stop && !isBygone(facts.stop, now) ? (
              <StepLine record={facts.stop} />
            ) : (
              <LastTourLine facts={facts} onDriveHome={driveHome} />
            ),
          beside: shortcuts,
          main: [t('tour.startDrive'), startDrive],
        };
      case 'driving':
        return {
          above: (
            <>
              {isBygone(state.record, now) && (
                <Callout tone="warning" text={t('tour.realArrival')} />
              )}
              <StepLine record={state.record} leg={state.leg} />
            </>
          ),
          beside: (
            <>
              <DockTool
                icon="close"
                label={t('common.discard')}
                name={t('tour.dropDrive')}
                onPress={() => step({ name: 'dropDrive' })}
              />
              {!!state.leg.to && (
                <DockTool
                  icon="map-marker-outline"
                  label={t('tour.elsewhere')}
                  onPress={() => arrive(true)}
                />
              )}
            </>
          ),
          main: [t('tour.arrive'), () => arrive()],
        };
      case 'arrived':
        return {
          above: (
            <StepLine record={state.record}>{state.record.isRetold && liveDriveTool}</StepLine>
          ),
          beside: (
            <>
              {homeTool}
              <DockTool icon="van-utility" label={t('tour.nextStop')} onPress={nextStop} />
            </>
          ),
          main: [
            t('tour.startWork'),
            () => step({ name: 'startWork' }).then((job) => job?.isRetold && openJob(job)),
          ],
        };
      case 'working':
        return {
          above: <RunningJob record={state.record} entry={state.entry} />,
          beside: <UndoStepButton stop={state.record} />,
          main: [t('tour.finishJob'), () => step({ name: 'finishJob' }).then(openJob)],
        };
      case 'done': {
        const { record } = state;
        const isJob = hasWork(record);
        const open = (): unknown => (isJob ? openJob(record) : links.open({ id: record.id }));
        return {
          above: (
            <>
              <StepLine record={record} />
              <View className="flex-row flex-wrap items-center gap-x-2">
                {record.isRetold ? liveDriveTool : shortcuts}
                {record.status === 'draft' ? (
                  <PillButton
                    kind="soft"
                    className="grow"
                    icon="pencil-outline"
                    label={t('tour.openDraft')}
                    onPress={open}
                  />
                ) : (
                  isJob && <SendReportButton id={record.id} kind="soft" />
                )}
              </View>
            </>
          ),
          beside: homeTool,
          main: [t('tour.nextStop'), nextStop],
        };
      }
    }
  };
  const {
    above,
    beside,
    main: [label, onPress],
  } = controls();

  return (
    <>
      {above}
      <View
        className={`flex-row items-center justify-between gap-1.5 ${isLargeText ? 'flex-wrap' : ''}`}
      >
        {beside}
        {isLargeText && children}
        <PillButton
          key={state.name}
          className={isLargeText ? 'w-full' : 'flex-1'}
          label={label}
          onPress={onPress}
        />
        {!isLargeText && children}
      </View>
      {sheets}
    </>
  );
}

/** The day's present step and its one main button, under the thumb. Its children stand beside that. */
export function TourDock(props: TourDockProps): ReactElement {
  const facts = useTourFacts();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      testID="tour-dock"
      className="gap-1 border-t border-divider bg-white px-3 pt-1.5"
      style={{ paddingBottom: Math.max(bottom, 6) }}
    >
      <NoticeFloor />
      {facts ? (
        <Steps facts={facts} {...props} />
      ) : (
        <View className="items-end">{props.children}</View>
      )}
    </View>
  );
}
