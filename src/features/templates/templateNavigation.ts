import { router } from 'expo-router';
import type { Template } from '../../domain/template/template';

export function openEditor({ id }: Template): void {
  router.navigate({ pathname: '/template/[id]', params: { id } });
}

export function openShareScreen({ id }: Template): void {
  router.push({ pathname: '/share-template/[id]', params: { id } });
}
