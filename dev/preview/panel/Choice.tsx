import type {ReactNode} from 'react';

interface Props {
  label: string;
  options: string[];
  value: string;
  onChange(value: string): void;
}

export function Choice({label, options, value, onChange}: Props): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
