import { useTranslation } from 'react-i18next';
import { ContactNameField, ContactPhoneField } from '@/components/core/ContactFields';
import { FormSheet } from '@/components/core/FormSheet';
import { staffRequestSchema, type StaffMember } from '@/domain/contracts/fleet';
import { formatPlainPhone } from '@/domain/phone';
import { useSaveStaffMember, type StaffGroup } from '@/hooks/fleet';
import { useForm } from '@/hooks/use-form';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { BlockButton } from './BlockButton';

interface StaffSheetProps {
  group: StaffGroup;
  /** Omit to add a new member. */
  member?: StaffMember;
  onClose: () => void;
}

export function StaffSheet({ group, member, onClose }: StaffSheetProps) {
  const { t } = useTranslation();
  const profileId = useSession((session) => session.profile?.id);
  const saveMember = useSaveStaffMember(group, member?.id);
  const initialValues = { name: member?.name ?? '', phone: formatPlainPhone(member?.phone ?? '') };
  const form = useForm(staffRequestSchema, initialValues, async (request) => {
    await saveMember.mutateAsync(request);
    onClose();
    showToast(t(member ? 'fleet.saved' : `fleet.${group}.added`));
  });

  return (
    <FormSheet
      form={form}
      hasChanges={form.hasChanges}
      title={t(`fleet.${group}.${member ? 'edit' : 'add'}`)}
      subtitle={t(`fleet.${group}.hint`)}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ContactNameField label={t('fleet.name')} {...form.getFieldProps('name')} />
      <ContactPhoneField label={t('fleet.phone')} {...form.getFieldProps('phone')} />
      {member && member.id !== profileId && <BlockButton group={group} member={member} onChanged={onClose} />}
    </FormSheet>
  );
}
