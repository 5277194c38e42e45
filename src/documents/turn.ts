import type {Turn} from '@al-corriente/contract';
import type {Paper} from '../device/Device';
import spanish from '../i18n/es.json';
import {centred, letterhead, paperTime, rule} from './blocks';
import {composePaper, type Issuer} from './paper';

export function turnPaper(turn: Turn, issuer: Issuer): Paper {
  return composePaper(`turno-${turn.number}`, [
    letterhead(issuer.centreName, 'SU TURNO'),
    centred(String(turn.number), 'huge'),
    centred(spanish.turns.services[turn.serviceType], 'strong'),
    ...(turn.name ? [centred(turn.name)] : []),
    rule,
    centred(paperTime(turn.createdAt)),
  ]);
}
