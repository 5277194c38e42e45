import {testCards} from '../processor/testCards';
import {sampleCentres, sampleClerks} from './accounts';
import {sampleReferences} from './references';

const {username, password} = sampleClerks.north1;

/** Shown by `npm run dev` and beside the preview. */
export const thingsToTry: Record<string, string[]> = {
  'Staff access': [`${sampleCentres.north.name} / ${username} / ${password}`],
  'Vehicles (plate / end of serial)': [
    'ABC1234 / 4X7K2: owes two years',
    'GZP9051 / 62248: owes six years',
    'N52KD / 31907: a motorcycle',
    'HGR7720 / 58316: no debt',
    'PRU0001 / 00001 to PRU0020 / 00020: more',
  ],
  'F7 references': [
    `${sampleReferences.valid}: valid`,
    `${sampleReferences.longConcept}: valid, long concept`,
    `${sampleReferences.paid}: paid`,
    `${sampleReferences.expired}: expired`,
    `${sampleReferences.cancelled}: cancelled`,
    `${sampleReferences.unknown}: not found`,
  ],
  Cards: [
    `${testCards.visa.number}: approved`,
    `${testCards.noFunds.number}: declined`,
  ],
};
