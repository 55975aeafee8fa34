export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

/** Replaces each `:name` in path with params[name], and appends query. */
export function formatRequestPath(path: string, { params = {}, query }: RequestParts): string {
  const pathname = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = new URLSearchParams(query).toString();
  return search ? `${pathname}?${search}` : pathname;
}
