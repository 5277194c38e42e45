// Libraries disagree on whether a file is a bare path or a file:// URI.

export function toPath(pathOrUri: string): string {
  return pathOrUri.replace(/^file:\/\//, '');
}

export function toUri(pathOrUri: string): string {
  return `file://${toPath(pathOrUri)}`;
}
