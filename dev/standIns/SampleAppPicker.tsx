import {type ReactNode, useState} from 'react';
import {normalizeSearchText} from '../../src/model/input/searchText';
import {toggleSelection} from '../../src/model/input/selection';
import type {PickerLabels} from '../../src/services/focus/FocusShield';
import {SAMPLE_APPS, type SampleApp} from './sampleApps';

interface SampleAppPickerProps {
  initialNames: string[];
  labels: PickerLabels;
  /** Called with null on cancel. */
  onFinish: (appNames: string[] | null) => void;
}

const APP_NAMES = SAMPLE_APPS.map(({name}) => name);

export function SampleAppPicker({
  initialNames,
  labels,
  onFinish,
}: SampleAppPickerProps): ReactNode {
  const [selectedNames, setSelectedNames] = useState(initialNames);
  const [query, setQuery] = useState('');

  function getAppLabel(app: SampleApp): string {
    return labels.isRightToLeft ? app.arabicName : app.name;
  }

  const matchingApps = SAMPLE_APPS.filter(app =>
    normalizeSearchText(getAppLabel(app)).includes(normalizeSearchText(query)),
  );
  return (
    <div
      role="dialog"
      aria-modal
      aria-label={labels.title}
      className="app-picker"
      dir={labels.isRightToLeft ? 'rtl' : 'ltr'}>
      <div className="app-picker-bar">
        <button autoFocus onClick={() => onFinish(null)}>
          {labels.cancelButton}
        </button>
        <h2>{labels.title}</h2>
        <button onClick={() => onFinish(selectedNames)}>
          {labels.doneButton}
        </button>
      </div>
      <input
        type="search"
        aria-label={labels.searchHint}
        placeholder={labels.searchHint}
        value={query}
        onChange={event => setQuery(event.target.value)}
      />
      <div className="app-picker-list">
        {matchingApps.map(app => (
          <label key={app.name}>
            <span className="app-icon" style={{background: app.color}}>
              <app.icon color="white" size={20} />
            </span>
            {getAppLabel(app)}
            <input
              type="checkbox"
              checked={selectedNames.includes(app.name)}
              onChange={() =>
                setSelectedNames(
                  toggleSelection(APP_NAMES, selectedNames, app.name),
                )
              }
            />
          </label>
        ))}
        {matchingApps.length === 0 && <p>{labels.noResults}</p>}
      </div>
    </div>
  );
}
