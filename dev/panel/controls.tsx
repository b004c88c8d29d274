import { useState, type ReactElement, type ReactNode } from 'react';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { RESPONSE_MODES, type ResponseModeControls } from '../fakes/responseMode';

export interface SectionProps {
  device: FakeDevice;
}

/** Mounts its children only while it is open. */
export function Section(props: {
  title: string;
  status?: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(props.isInitiallyOpen ?? false);
  return (
    <details open={isOpen} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>
        <strong>{props.title}</strong>
        <span>{props.status}</span>
      </summary>
      {isOpen && <div className="dev-panel-body">{props.children}</div>}
    </details>
  );
}

/** One button for each entry of `actions`, keyed by its label. */
export function Buttons(props: {
  actions: Record<string, () => unknown>;
  isDisabled?: boolean;
}): ReactElement {
  return (
    <div className="dev-panel-buttons">
      {Object.entries(props.actions).map(([label, action]) => (
        <button key={label} type="button" disabled={props.isDisabled} onClick={() => action()}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function Select<Value extends string>(props: {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function ResponseModeSelect(props: {
  label?: string;
  fake: ResponseModeControls;
}): ReactElement {
  return (
    <Select
      label={props.label ?? 'Responses'}
      value={props.fake.getMode()}
      options={RESPONSE_MODES}
      onChange={props.fake.setMode}
    />
  );
}

export function Checkbox(props: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}): ReactElement {
  return (
    <label>
      {props.label}
      <input
        type="checkbox"
        checked={props.isChecked}
        onChange={(event) => props.onChange(event.target.checked)}
      />
    </label>
  );
}

export function Card(props: {
  title: string;
  detail?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <div className="dev-panel-card">
      <strong>{props.title}</strong>
      {props.detail && <p>{props.detail}</p>}
      {props.children}
    </div>
  );
}
