import { router } from 'expo-router';

export function showSearch(hostId: string): void {
  router.navigate(`/files/${hostId}/search`);
}

export function showPicture(hostId: string): void {
  router.navigate(`/files/${hostId}/picture`);
}
