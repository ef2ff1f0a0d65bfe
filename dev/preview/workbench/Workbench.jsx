import { useEffect, useState } from 'react';
import {
  AGENT_EMAIL,
  SAMPLE_CODES,
  SAMPLE_PASSWORD,
  SUPERVISOR_EMAIL,
} from '../../sample/scenarios';
import { getControl, scanChannel, setControl } from '../controls';

const POLL_INTERVAL_MS = 1000;
const BACKEND_MODES = {
  acknowledge: 'Acknowledges',
  refuse: 'Refuses',
  late: 'Answers late',
  never: 'Never answers',
  down: 'Is down',
};

async function requestState(method, query = '') {
  const response = await fetch(`/workbench-state${query}`, { method });
  return response.json();
}

function RadioGroup({ legend, labels, value, onChange }) {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {Object.entries(labels).map(([option, label]) => (
        <label key={option}>
          <input
            type="radio"
            name={legend}
            checked={option === value}
            onChange={() => onChange(option)}
          />{' '}
          {label}
        </label>
      ))}
    </fieldset>
  );
}

function PhoneControl({ name, ...props }) {
  const [value, setValue] = useState(() => getControl(name));

  function changeValue(newValue) {
    setControl(name, newValue);
    setValue(newValue);
  }

  return <RadioGroup {...props} value={value} onChange={changeValue} />;
}

export function Workbench() {
  const [state, setState] = useState({ mode: 'acknowledge', messages: [] });

  useEffect(() => {
    const timer = setInterval(
      () => requestState('GET').then(setState),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  function changeMode(mode) {
    setState({ ...state, mode });
    requestState('POST', `?mode=${mode}`);
  }

  return (
    <>
      <h1>Badlo workbench</h1>
      <p>
        Sign in as <b>{AGENT_EMAIL}</b> or <b>{SUPERVISOR_EMAIL}</b>, with the
        password <b>{SAMPLE_PASSWORD}</b>.
      </p>
      <RadioGroup
        legend="Battery backend"
        labels={BACKEND_MODES}
        value={state.mode}
        onChange={changeMode}
      />
      <PhoneControl
        name="network"
        legend="Network"
        labels={{ online: 'Online', offline: 'Offline' }}
      />
      <PhoneControl
        name="camera"
        legend="Camera"
        labels={{ simulated: 'Simulated', webcam: 'Webcam', denied: 'Denied' }}
      />
      <PhoneControl
        name="location"
        legend="Location"
        labels={{ allowed: 'Allowed', denied: 'Denied' }}
      />

      {Object.entries(SAMPLE_CODES).map(([group, codes]) => (
        <fieldset key={group}>
          <legend>{group} to scan while the scanner is open</legend>
          {Object.entries(codes).map(([code, description]) => (
            <button key={code} onClick={() => scanChannel.postMessage(code)}>
              {code} <small>{description}</small>
            </button>
          ))}
        </fieldset>
      ))}

      <h2>Sent mail and SMS</h2>
      {state.messages.length === 0 && <small>Nothing has been sent yet.</small>}
      {state.messages.toReversed().map(({ channel, to, text }) => (
        <pre key={text}>{`To ${to} (${channel})\n\n${text}`}</pre>
      ))}
    </>
  );
}
