import {useEffect, useState, type FormEvent, type ReactNode} from 'react';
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

function BankControls(): ReactNode {
  const [reference, setReference] = useState('');
  const [outcome, setOutcome] = useState('');

  async function settle(event: FormEvent): Promise<void> {
    event.preventDefault();
    const response = await control('POST', 'settlements', {reference});
    const body = await response.json();
    setOutcome(
      response.ok
        ? Object.entries(body.counts)
            .filter(([, count]) => Number(count) > 0)
            .map(([label, count]) => `${label}: ${count}`)
            .join(', ')
        : body.message,
    );
  }

  return (
    <form onSubmit={settle}>
      <h2>Bank</h2>
      <label>
        reference
        <input
          value={reference}
          onChange={event => setReference(event.target.value)}
        />
      </label>
      <button>The bank settles this reference</button>
      <p role="status">{outcome}</p>
    </form>
  );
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
      <BankControls />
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
