import { byId } from '@/domain/directory';
import { resolveFilter, type ChosenFilter, type HomeView } from '@/domain/homeView';
import type { RecordFilter } from '@/domain/listing';
import { useDirectory } from '@/store/api/directory';
import { showHomeView } from '@/store/homeView';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useFormat } from './format';
import { useToday } from './useToday';

interface HomeViewControls extends HomeView {
  resolve(filter: ChosenFilter): RecordFilter;
  setFilter(filter: ChosenFilter): void;
  setFigures(figures: HomeView['figures']): void;
}

export function useHomeView(): HomeViewControls {
  const dispatch = useAppDispatch();
  const view = useAppSelector((state) => state.homeView);
  const { clients, projects } = useDirectory();
  const today = useToday();
  const { weekStartsOn } = useFormat().region;

  return {
    figures: view.figures,
    // The remembered client or project may have been deleted since.
    filter: {
      ...view.filter,
      clientId: byId(clients, view.filter.clientId)?.id,
      projectId: byId(projects, view.filter.projectId)?.id,
    },
    resolve: (filter) => resolveFilter(filter, today, weekStartsOn),
    setFilter: (filter) => void dispatch(showHomeView({ ...view, filter })),
    setFigures: (figures) => void dispatch(showHomeView({ ...view, figures })),
  };
}
