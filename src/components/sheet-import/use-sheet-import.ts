import {useState} from 'react';
import type * as z from 'zod';
import type {Endpoint} from '../../../contract/endpoint.ts';
import type {
  ImportChoices,
  importInput,
  SheetLayout,
  SheetReport,
} from '../../../contract/sheet-import.ts';
import {localFiles, type LocalFile} from '../../services/local-file';
import {toApiError, useWrite} from '../../store/api';

/** The server says nothing while it reads the largest files. */
const timeoutMs = 180_000;

export type ImportEndpoint<Report> = Endpoint<
  typeof importInput,
  z.ZodType<Report>
>;

export interface Attempt<Report> {
  file: LocalFile;
  choices: ImportChoices;
  /** Whether the rest still shows the answer to an earlier request. */
  waiting: boolean;
  layout?: SheetLayout;
  report?: Report;
  failure?: {message: string; needsChoice: boolean};
}

interface SheetImporting<Report> {
  attempt: Attempt<Report> | undefined;
  open(files: LocalFile[]): void;
  /** Previews the same file again, with these choices added. */
  choose(choices: ImportChoices): void;
  save(): void;
}

export function useSheetImport<Report extends SheetReport>(
  endpoint: ImportEndpoint<Report>,
): SheetImporting<Report> {
  const [send] = useWrite(endpoint);
  const [attempt, setAttempt] = useState<Attempt<Report>>();

  async function run(
    from: Omit<Attempt<Report>, 'waiting'>,
    dry_run: boolean,
  ): Promise<void> {
    const sent = {...from, waiting: true};
    setAttempt(sent);
    const outcome = await send(
      {...sent.choices, dry_run},
      {files: [sent.file], timeoutMs},
    ).then(
      report => ({report, layout: report.layout, failure: undefined}),
      (error: unknown) => {
        const {message, current} = toApiError(error);
        return {
          // A save that failed can be tried again. A preview that failed cannot be saved.
          report: dry_run ? undefined : sent.report,
          layout: (current as SheetLayout | undefined) ?? sent.layout,
          failure: {message, needsChoice: Boolean(current)},
        };
      },
    );
    setAttempt(now =>
      now === sent ? {...sent, ...outcome, waiting: false} : now,
    );
  }

  return {
    attempt,
    open([file]) {
      if (file) {
        void (attempt && localFiles.remove(attempt.file));
        void run({file, choices: {}}, true);
      }
    },
    choose: choices =>
      void (
        attempt &&
        run({...attempt, choices: {...attempt.choices, ...choices}}, true)
      ),
    save: () => void (attempt && run(attempt, false)),
  };
}
