import { getShareRoutePath } from '../../domain/sharing/shareLink';

/** expo-router drops the fragment of a custom-scheme URL, and with it the key, but keeps that of a path. */
export function redirectSystemPath({ path }: { path: string }): string {
  return getShareRoutePath(path) ?? path;
}
