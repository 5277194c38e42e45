import {useEffect, useReducer, useState, type ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import type {StandInPhone} from '../device/StandInPhone';
import {Choice} from './panel/Choice';
import {PhoneConditions} from './panel/PhoneConditions';
import {PhoneOutputs} from './panel/PhoneOutputs';
import {Samples} from './panel/Samples';
import {ServerControls} from './panel/ServerControls';

function Preview(): ReactNode {
  const [phone, setPhone] = useState<StandInPhone>();
  const [language, setLanguage] = useState(
    navigator.language.startsWith('en') ? 'en' : 'es',
  );
  const [launch, restart] = useReducer((count: number) => count + 1, 0);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => phone?.subscribe(redraw), [phone]);

  return (
    <>
      <iframe
        key={launch}
        title="Phone"
        className="phone"
        src={`/phone.html?language=${language}`}
        onLoad={event => setPhone(event.currentTarget.contentWindow?.phone)}
      />
      <aside>
        <Samples />
        <h2>Phone</h2>
        <Choice
          label="language"
          options={['es', 'en']}
          value={language}
          onChange={setLanguage}
        />
        {phone && <PhoneConditions phone={phone} />}
        <button onClick={restart}>Restart the app</button>
        <ServerControls />
      </aside>
      <aside>{phone && <PhoneOutputs outputs={phone.outputs} />}</aside>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<Preview />);
