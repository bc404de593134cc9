const FILE_SCHEME = 'file://';

/** Escapes each segment, because a file name can contain `#`, `?`, `%` or a space. */
export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme without decoding. A plain path is returned unchanged. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
