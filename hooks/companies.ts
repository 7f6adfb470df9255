import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Company, CompanyChanges, NewCompany } from '@/domain/contracts/companies';
import { CURSOR_PAGING } from '@/lib/paging';
import { saveFile } from '@/lib/save-file';
import { useServices } from '@/lib/services';
import { useSettings } from '@/store/settings';

const STATEMENT_PAGE_SIZE = 50;
const SPEND_REFETCH_INTERVAL_MS = 30_000;

const companyKeys = {
  all: ['companies'],
  list: (searchText: string) => ['companies', 'list', searchText],
  detail: (id: string) => ['companies', 'detail', id],
  members: (id: string, searchText: string) => ['companies', 'members', id, searchText],
  statement: (id: string, month: string) => ['companies', 'statement', id, month],
};

/** Spend changes with every order, so it is refetched on focus and then polled, instead of pushed. */
function useSpendPolling() {
  return { subscribed: useIsFocused(), staleTime: 0, refetchInterval: SPEND_REFETCH_INTERVAL_MS };
}

export function useCompanies(searchText: string) {
  const { api } = useServices();
  return useInfiniteQuery({
    ...useSpendPolling(),
    queryKey: companyKeys.list(searchText),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request('GET /dispatch/companies', { query: { q: searchText, cursor }, signal }),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
  });
}

export function useCompany(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: companyKeys.detail(id),
    queryFn: () => api.request('GET /dispatch/companies/:id', { params: { id } }),
  });
}

export function useCompanyMembers(id: string, searchText: string) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: companyKeys.members(id, searchText),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request('GET /dispatch/companies/:id/members', {
        params: { id },
        query: { q: searchText, cursor },
        signal,
      }),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
  });
}

export function useStatement(id: string, month: string) {
  const { api } = useServices();
  return useInfiniteQuery({
    ...useSpendPolling(),
    queryKey: companyKeys.statement(id, month),
    queryFn: ({ pageParam: cursor }) =>
      api.request('GET /dispatch/companies/:id/statements/:month', {
        params: { id, month },
        query: { cursor, limit: STATEMENT_PAGE_SIZE },
      }),
    ...CURSOR_PAGING,
  });
}

export function useDownloadStatement(company: Company) {
  const { api } = useServices();
  const language = useSettings((settings) => settings.language);
  return useMutation({
    async mutationFn(month: string) {
      const file = await api.download('GET /dispatch/companies/:id/statements/:month/xlsx', {
        params: { id: company.id, month },
        query: { language },
      });
      // Quotes and slashes are common in company names and illegal in file names.
      const nameWords = company.name.match(/[0-9a-zа-яё]+/gi) ?? [];
      await saveFile({ ...file, fileName: `${['Kareta', ...nameWords, month].join('-')}.xlsx` });
    },
  });
}

function useCompanyMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<Company>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(company) {
      queryClient.setQueryData(companyKeys.detail(company.id), company);
      void queryClient.invalidateQueries({ queryKey: companyKeys.all });
    },
  });
}

export function useCreateCompany() {
  const { api } = useServices();
  return useCompanyMutation((body: NewCompany) => api.request('POST /dispatch/companies', { body }));
}

export function useUpdateCompany() {
  const { api } = useServices();
  return useCompanyMutation(({ id, ...body }: CompanyChanges & { id: string }) =>
    api.request('PATCH /dispatch/companies/:id', { params: { id }, body }),
  );
}

export function useReplaceCompanyCode(id: string) {
  const { api } = useServices();
  return useCompanyMutation(() => api.request('POST /dispatch/companies/:id/code', { params: { id } }));
}

export function useRemoveCompanyMember(id: string) {
  const { api } = useServices();
  return useCompanyMutation((profileId: string) =>
    api.request('DELETE /dispatch/companies/:id/members/:profileId', { params: { id, profileId } }),
  );
}
