import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { SearchBox } from '../../components';
import { useSettled } from '../data';

interface SearchFilterProps {
  label: string;
  value: string | undefined;
  /** Called once the typing pauses, so that neither the list nor the web address follows every key. */
  onChange: (value: string | undefined) => void;
}

export function SearchFilter({ label, value = '', onChange }: SearchFilterProps): ReactElement {
  const [typed, setTyped] = useState(value);
  const settled = useSettled(typed);
  const agreed = useRef(value);

  const report = useEffectEvent((text: string) => {
    if (text === agreed.current) return;
    agreed.current = text;
    onChange(text || undefined);
  });
  useEffect(() => report(settled), [settled]);

  // "Show all" and the sidebar change the search from outside.
  useEffect(() => {
    if (value !== agreed.current) setTyped(value);
    agreed.current = value;
  }, [value]);

  return <SearchBox label={label} value={typed} onChange={setTyped} />;
}
