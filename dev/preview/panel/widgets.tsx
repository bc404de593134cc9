import type { PropsWithChildren, ReactElement } from 'react';

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A collapsed group inside a section. */
export function PanelGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <details aria-label={title}>
      <summary>{title}</summary>
      <div>{children}</div>
    </details>
  );
}

export function PanelNote({ children }: PropsWithChildren): ReactElement {
  return <p className="panel-note">{children}</p>;
}

export function PanelButtons({
  actions,
}: {
  actions: Record<string, () => void>;
}): ReactElement {
  return (
    <div className="panel-buttons">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} onClick={() => action()}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function PanelToggle({
  label,
  value,
  onChange,
}: InputProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function PanelSelect<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: InputProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface PanelSliderProps extends InputProps<number> {
  min: number;
  max: number;
  step?: number;
  unit?: string;
}

export function PanelSlider({
  label,
  value,
  unit,
  onChange,
  ...range
}: PanelSliderProps): ReactElement {
  return (
    <label>
      {label}
      <output>
        {value} {unit}
      </output>
      <input
        type="range"
        aria-label={label}
        {...range}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}
