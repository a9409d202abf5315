import type { ExportRequest } from '@/domain/exports/request';
import type { EditorTarget } from '@/features/Editor/hooks/editorContext';
import type { OutgoingFile } from '@/platform/sharing/outboxContract';

export type Routes = {
  Home: undefined;
  Backup: undefined;
  /** `correct` opens a final record for correction straight away. */
  Editor: { id: string; target?: EditorTarget; correct?: boolean };
  FinishJob: { id: string };
  Signature: { id: string };
  Exports: undefined;
  ReportExport: { id: string };
  /** With `isSending`, no screen of choices lies beneath it. */
  ExportResult: { file: OutgoingFile; request: ExportRequest; isSending: boolean };
  /** `forRecordId` gives a new client to that record and leads back to it. */
  Clients: { add?: boolean; forRecordId?: string } | undefined;
  Client: { clientId: string; projectId?: undefined };
  Project: { clientId: string; projectId: string };
  Logbook: undefined;
  Vehicles: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it only merges the routes in
    interface RootParamList extends Routes {}
  }

  /** The props of a screen. It is global because features may not import from here. */
  interface ScreenProps<Name extends keyof Routes> {
    route: { params?: Routes[Name] } & (undefined extends Routes[Name]
      ? unknown
      : { params: Routes[Name] });
  }
}
