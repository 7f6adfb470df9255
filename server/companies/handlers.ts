import type { companyEndpoints } from '@/domain/contracts/companies';
import type { Handlers } from '@/server/http/handlers';
import { getCompany, listCompanies, listMembers } from './load-companies';
import { createCompany, removeMember, replaceCompanyCode, updateCompany } from './save-companies';
import { getStatement } from './statement';
import { createStatementWorkbook } from './statement-workbook';

export const companyHandlers: Handlers<typeof companyEndpoints> = {
  'GET /dispatch/companies': (context, { query }) => listCompanies(context, query, context.now()),
  'POST /dispatch/companies': (context, { body }) => createCompany(context, body),
  'GET /dispatch/companies/:id': (context, { params }) => getCompany(context, params.id, context.now()),
  'PATCH /dispatch/companies/:id': (context, { params, body }) => updateCompany(context, params.id, body),
  'POST /dispatch/companies/:id/code': (context, { params }) => replaceCompanyCode(context, params.id),
  'GET /dispatch/companies/:id/members': (context, { params, query }) =>
    listMembers(context, params.id, query),
  'DELETE /dispatch/companies/:id/members/:profileId': (context, { params }) =>
    removeMember(context, params.id, params.profileId),
  'GET /dispatch/companies/:id/statements/:month': (context, { params, query }) =>
    getStatement(context, params.id, params.month, query),
  'GET /dispatch/companies/:id/statements/:month/xlsx': (context, { params, query }) =>
    createStatementWorkbook(context, params.id, params.month, query.language),
};
