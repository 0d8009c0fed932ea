import type { RequestOf } from '@school-safety/core/common';
import {
  MAX_ROSTER_BYTES,
  rosterApi,
  type ColumnMapping,
  type RosterOutcome,
  type RosterPreview,
} from '@school-safety/core/roster';
import { useState } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { callApi, describeError, type ApiFailure } from '../services/api';
import { pickSpreadsheet } from '../services/files/document-picker';
import { rosterImported } from '../services/office/office-api';

const tooLarge: ApiFailure = { status: 413, code: 'roster_too_large' };

type Upload = RequestOf<typeof rosterApi.preview>['body'] & { mapping: ColumnMapping };

export interface ImportProgress {
  step: 'reading' | 'saving';
  /** The share of the file that has been sent. */
  sent: number;
}

/** One file's way from the picker through its preview to the import. It is never stored. */
export function useRosterImport(onImported: (outcome: RosterOutcome) => void) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<{ name: string; body: Upload; preview: RosterPreview }>();
  const [progress, setProgress] = useState<ImportProgress>();
  const [failure, setFailure] = useState<string>();

  async function run(job: () => Promise<void>) {
    setFailure(undefined);
    try {
      await job();
    } catch (error) {
      setFailure(describeError(error));
    } finally {
      setProgress(undefined);
    }
  }

  function tracking(step: ImportProgress['step']) {
    setProgress({ step, sent: 0 });
    return {
      onUploadProgress: ({ progress: sent = 0 }: { progress?: number }) =>
        setProgress(current => current && { step, sent }),
    };
  }

  async function read(name: string, body: Upload) {
    const preview = await callApi(rosterApi.preview, { body }, tracking('reading'));
    setDraft({ name, body, preview });
  }

  return {
    fileName: draft?.name,
    preview: draft?.preview,
    progress,
    failure,
    chooseFile: () =>
      run(async () => {
        const file = await pickSpreadsheet();
        if ((file?.size ?? 0) > MAX_ROSTER_BYTES) {
          throw tooLarge;
        }
        if (file) {
          await read(file.name, { file: await file.readBase64(), mapping: [] });
        }
      }),
    mapColumn: (choice: ColumnMapping[number]) =>
      run(async () => {
        if (draft) {
          const others = draft.body.mapping.filter(({ header }) => header !== choice.header);
          await read(draft.name, { ...draft.body, mapping: [...others, choice] });
        }
      }),
    save: () =>
      run(async () => {
        if (draft) {
          const outcome = await callApi(rosterApi.import, { body: draft.body }, tracking('saving'));
          dispatch(rosterImported());
          onImported(outcome);
        }
      }),
  };
}
