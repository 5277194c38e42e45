import type {ReactNode} from 'react';
import {thingsToTry} from '../../samples/thingsToTry';

export function Samples(): ReactNode {
  return Object.entries(thingsToTry).map(([heading, lines]) => (
    <section key={heading}>
      <h2>{heading}</h2>
      {lines.map(line => (
        <p key={line}>{line}</p>
      ))}
    </section>
  ));
}
