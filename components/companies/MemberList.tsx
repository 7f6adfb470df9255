import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/core/Avatar';
import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { EmptyState } from '@/components/core/EmptyState';
import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { PagedList } from '@/components/core/PagedList';
import { Column } from '@/components/core/Stack';
import { SearchField } from '@/components/dispatch/SearchField';
import { colors } from '@/constants/theme';
import type { Company, CompanyMember } from '@/domain/contracts/companies';
import { useCompanyMembers, useRemoveCompanyMember } from '@/hooks/companies';
import { formatPhone } from '@/lib/phone-text';
import { showToast } from '@/store/toast';

const MemberCard = memo(function MemberCard({
  member,
  onRemove,
}: {
  member: CompanyMember;
  onRemove: (member: CompanyMember) => void;
}) {
  const { t } = useTranslation();
  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={member.name} size={40} />}
        title={member.name}
        subtitle={formatPhone(member.phone)}
        actions={
          <IconButton
            icon="person-remove"
            variant="plain"
            color={colors.inkMuted}
            label={t('companies.members.remove', { name: member.name })}
            onPress={() => onRemove(member)}
          />
        }
      />
    </Card>
  );
});

export function MemberList({ company, header }: { company: Company; header: ReactNode }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [memberToRemove, setMemberToRemove] = useState<CompanyMember | null>(null);
  const membersQuery = useCompanyMembers(company.id, searchText);
  const removeMember = useRemoveCompanyMember(company.id);

  async function handleRemove(member: CompanyMember) {
    const { code } = await removeMember.mutateAsync(member.id);
    showToast(t('companies.members.removed', { code }));
  }

  return (
    <>
      <PagedList
        query={membersQuery}
        getKey={(member) => member.id}
        renderItem={(member) => <MemberCard member={member} onRemove={setMemberToRemove} />}
        header={
          <Column gap="lg">
            {header}
            {company.memberCount > 0 && (
              <SearchField
                label={t('companies.members.search')}
                placeholder={t('companies.members.search')}
                onSearch={setSearchText}
              />
            )}
          </Column>
        }
        empty={
          company.memberCount > 0 ? (
            <EmptyState
              icon="search"
              title={t('companies.noMatches')}
              message={t('companies.noMatchesMessage')}
            />
          ) : (
            <EmptyState
              icon="people"
              title={t('companies.members.emptyTitle')}
              message={t('companies.members.emptyMessage')}
            />
          )
        }
      />
      {memberToRemove && (
        <ConfirmDialog
          title={t('companies.members.removeTitle')}
          message={t('companies.members.removeMessage', { name: memberToRemove.name })}
          confirmLabel={t('companies.members.removeConfirm')}
          onConfirm={() => handleRemove(memberToRemove)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
