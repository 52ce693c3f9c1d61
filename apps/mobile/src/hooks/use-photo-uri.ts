import { useDependencies } from './use-services';

/** Resolves a `photoUrl`, which is a path on the API server. */
export function usePhotoUri(photoUrl: string | null | undefined): string | null {
  const { apiUrl } = useDependencies();
  return photoUrl ? `${apiUrl}${photoUrl}` : null;
}
