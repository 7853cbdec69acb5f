const FILE_SCHEME = 'file://';

// The pickers return percent-encoded URIs. react-native-fs removes the scheme but does not decode.

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, received ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
