import type {ReactNode} from 'react';
import type {StandInPhone} from '../../device/StandInPhone';

export function PhoneOutputs({
  outputs,
}: Pick<StandInPhone, 'outputs'>): ReactNode {
  const printed = outputs.printed.at(-1);
  const shared = outputs.shared.at(-1);
  const photo = outputs.photos.at(-1);
  return (
    <>
      <h2>Printed ({outputs.printed.length})</h2>
      {printed && (
        <iframe title="Last printed" className="paper" srcDoc={printed.html} />
      )}
      <h2>Shared ({outputs.shared.length})</h2>
      <p>{shared?.name}</p>
      <h2>Saved to photos ({outputs.photos.length})</h2>
      {photo && <img alt="Last saved" src={photo} width={300} />}
      <h2>Clipboard</h2>
      <p>{outputs.copied.at(-1)}</p>
    </>
  );
}
