import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** The props of a `SearchBox`, and its trimmed text once typing has paused. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { query, searchBoxProps: { value: text, onChangeText: setText } };
}
