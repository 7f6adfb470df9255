import { useTranslation } from 'react-i18next';
import { CountBadge } from '@/components/core/CountBadge';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Sheet } from '@/components/core/Sheet';
import { LanguageSwitch } from '@/components/support/LanguageSwitch';
import { SignOutButton } from '@/components/support/SignOutButton';
import { formatPhone } from '@/lib/phone-text';
import { useSession } from '@/store/session';
import type { ConsoleSection } from './use-console-sections';

interface AccountSheetProps {
  /** The sections that the bottom bar has no room for. */
  sections?: ConsoleSection[];
  onClose: () => void;
}

export function AccountSheet({ sections, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const profile = useSession((session) => session.profile);
  if (!profile) return null;

  function openSection(section: ConsoleSection) {
    onClose();
    section.onPress();
  }

  return (
    <Sheet
      visible
      title={profile.name}
      subtitle={`${t('dispatch.navigation.role')} · ${formatPhone(profile.phone)}`}
      onClose={onClose}
    >
      {sections && (
        <ListGroup>
          {sections.map((section) => (
            <ListRow
              key={section.name}
              icon={section.icon}
              tone={section.isActive ? 'gold' : undefined}
              title={section.label}
              trailing={<CountBadge count={section.count} />}
              onPress={() => openSection(section)}
            />
          ))}
        </ListGroup>
      )}
      <LanguageSwitch />
      <SignOutButton />
    </Sheet>
  );
}
