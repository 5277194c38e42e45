import {useEffect, useState, type ReactNode} from 'react';
import {Choice} from './Choice';

const FAULTS = ['', 'delay', 'refuse', 'drop', 'hang'];

function control(
  method: string,
  path: string,
  body: object,
): Promise<Response> {
  return fetch(`/api/dev/${path}`, {
    method,
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
}

export function ServerControls(): ReactNode {
  const [api, setApi] = useState('');
  const [processor, setProcessor] = useState('');

  useEffect(() => {
    control('PUT', 'faults', {
      api: api || undefined,
      processor: processor || undefined,
    });
  }, [api, processor]);

  return (
    <>
      <h2>Faults</h2>
      <Choice label="API" options={FAULTS} value={api} onChange={setApi} />
      <Choice
        label="card processor"
        options={FAULTS}
        value={processor}
        onChange={setProcessor}
      />
    </>
  );
}
