/** F7 references of references.csv, by what a lookup says of them on any day. */
export const sampleReferences = {
  valid: '13110027502644187300',
  longConcept: '15240081639077425165',
  paid: '12070044180933550219',
  expired: '14180035926711804426',
  cancelled: '13110027501933068577',
  /** Its check digit is right, but it is in no file. */
  unknown: '12070044185277901639',
};
