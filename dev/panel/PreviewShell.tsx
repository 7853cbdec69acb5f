import { useRef, useState } from 'react';
import {
  OPTION_VALUES,
  parsePreviewOptions,
  type OptionName,
  type PreviewOptions,
} from '../preview/previewOptions';
import { SAMPLE_GARDENS } from '../samples/sampleGardens';
import './previewShell.css';

const OPTION_LABELS: Record<OptionName, string> = {
  subscription: 'Subscription',
  billing: 'Store',
  places: 'Place search',
  climate: 'Climate source',
  identifier: 'Plant identifier',
  reply: 'Identifier reply',
  camera: 'Camera',
  reminders: 'Reminders',
  database: 'Database',
  textScale: 'Text size',
};

/** The phone frame and, outside it, the developer panel. */
export function PreviewShell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);
  const [options, setOptions] = useState(() => parsePreviewOptions(new URLSearchParams(location.search)));

  function changeOption(name: keyof PreviewOptions, value: string) {
    const url = new URL(location.href);
    url.searchParams.set(name, value);
    history.replaceState(null, '', url);
    setOptions(parsePreviewOptions(url.searchParams));
    frameRef.current?.contentWindow?.preview.setOptions({ [name]: value });
  }

  function loadSample(sampleName: string) {
    const url = new URL(location.href);
    url.searchParams.set('sample', sampleName);
    location.assign(url);
  }

  function removeSampleParameter() {
    const url = new URL(location.href);
    url.searchParams.delete('sample');
    history.replaceState(null, '', url);
  }

  return (
    <div className="shell">
      <div className="phone">
        <iframe ref={frameRef} title="Sowlight" src={initialUrl} onLoad={removeSampleParameter} />
      </div>
      <aside className="panel">
        <h1>Developer panel</h1>
        <h2>Replace the stored data</h2>
        <div className="samples">
          {Object.keys(SAMPLE_GARDENS).map((sampleName) => (
            <button key={sampleName} onClick={() => loadSample(sampleName)}>
              {sampleName}
            </button>
          ))}
        </div>
        <h2>Stand-ins</h2>
        <label>
          Date
          <input
            type="date"
            value={options.today}
            onChange={({ target }) => changeOption('today', target.value)}
          />
        </label>
        {(Object.keys(OPTION_LABELS) as OptionName[]).map((name) => (
          <label key={name}>
            {OPTION_LABELS[name]}
            <select value={options[name]} onChange={({ target }) => changeOption(name, target.value)}>
              {OPTION_VALUES[name].map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        <label>
          Recognition server
          <input
            type="url"
            placeholder="fake identifier"
            value={options.endpoint}
            onChange={({ target }) => changeOption('endpoint', target.value)}
          />
        </label>
      </aside>
    </div>
  );
}
