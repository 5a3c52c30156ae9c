import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Template } from '../domain/template/template';
import { loadTemplates, saveTemplates } from '../services/storage/templateRepository';
import { useAppContext } from './appContext';

const TEMPLATES_QUERY_KEY = ['templates'];

export function useTemplatesQuery(): UseQueryResult<Template[]> {
  const { database } = useAppContext();
  return useQuery({ queryKey: TEMPLATES_QUERY_KEY, queryFn: () => loadTemplates(database) });
}

export function useSaveTemplates(): UseMutationResult<void, Error, readonly Template[]> {
  const { database, queryClient } = useAppContext();
  return useMutation({
    mutationFn: (templates) => saveTemplates(database, templates),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TEMPLATES_QUERY_KEY }),
  });
}
