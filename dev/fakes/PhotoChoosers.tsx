import type { PhotoKind } from '@/platform/types';
import { type ReactElement, useState } from 'react';

import { PANEL_STYLE } from './overlayStyles';
import {
  type LibraryRequest,
  listSamples,
  type SamplePhoto,
  usePhotoSelection,
  useSelectedSample,
} from './photoSelection';
import { readSettings } from './settings';

function ViewfinderChooser({ kind }: { kind: PhotoKind }): ReactElement {
  const sample = useSelectedSample(kind);

  function selectSample(name: string): void {
    usePhotoSelection.setState((state) => ({ selectedNames: { ...state.selectedNames, [kind]: name } }));
  }

  return (
    <select
      aria-label="Sample photo"
      value={sample.name}
      onChange={(event) => selectSample(event.target.value)}
      style={{ ...PANEL_STYLE, top: '21%', left: '50%', translate: '-50%', width: 200, padding: 6 }}
    >
      {listSamples(kind).map(({ name, label }) => (
        <option key={name} value={name}>
          {label}
        </option>
      ))}
    </select>
  );
}

function LibraryDialog({ kind, maxCount, resolve }: LibraryRequest): ReactElement {
  const [selectedSamples, setSelectedSamples] = useState<SamplePhoto[]>([]);

  function toggleSample(sample: SamplePhoto): void {
    if (maxCount === 1) resolve([sample]);
    else if (selectedSamples.includes(sample))
      setSelectedSamples(selectedSamples.filter((s) => s !== sample));
    else setSelectedSamples([...selectedSamples, sample].slice(0, maxCount));
  }

  return (
    <dialog
      aria-label="Photo library"
      ref={(dialog) => dialog?.showModal()}
      onClose={() => resolve([])}
      style={{ ...PANEL_STYLE, display: 'grid', gap: 8, width: 260 }}
    >
      {listSamples(kind).map((sample) => (
        <button key={sample.name} style={{ padding: 8 }} onClick={() => toggleSample(sample)}>
          {selectedSamples.includes(sample) ? `✓ ${sample.label}` : sample.label}
        </button>
      ))}
      <div style={{ display: 'flex', justifyContent: 'space-between' }}>
        <button onClick={() => resolve([])}>Cancel</button>
        {maxCount > 1 && <button onClick={() => resolve(selectedSamples)}>Add</button>}
      </div>
    </dialog>
  );
}

export function PhotoChoosers(): ReactElement {
  const { cameraKind, libraryRequest } = usePhotoSelection();
  return (
    <>
      {cameraKind && readSettings().showPhotoChooser && <ViewfinderChooser kind={cameraKind} />}
      {libraryRequest && <LibraryDialog {...libraryRequest} />}
    </>
  );
}
