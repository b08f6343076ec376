/** The server gives images as paths on the API (`/media/<name>`) or as an object store's URLs. */
export function resolveMediaUrl(apiUrl: string, url: string): string {
  return url.startsWith('/') ? `${apiUrl}${url}` : url;
}
