import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePendingCounts } from '@/hooks/dispatch-counts';

/** The bottom bar of a phone shows the primary sections, and the others under More. */
const SECTIONS = [
  { name: 'queue', href: '/dispatch', icon: 'list', isPrimary: true },
  { name: 'phoneOrder', href: '/dispatch/phone-order', icon: 'headset', isPrimary: true },
  { name: 'routes', href: '/dispatch/routes', icon: 'repeat', isPrimary: false },
  { name: 'rentals', href: '/dispatch/rentals', icon: 'key', isPrimary: false },
  { name: 'fleet', href: '/dispatch/fleet', icon: 'car-sport', isPrimary: true },
  { name: 'tariffs', href: '/dispatch/tariffs', icon: 'pricetag', isPrimary: false },
  { name: 'companies', href: '/dispatch/companies', icon: 'business', isPrimary: false },
  { name: 'feedback', href: '/dispatch/feedback', icon: 'star', isPrimary: false },
] as const;

type SectionName = (typeof SECTIONS)[number]['name'];
export type ConsoleSection = ReturnType<typeof useConsoleSections>[number];

export function useConsoleSections() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const counts: Partial<Record<SectionName, number>> = usePendingCounts();
  const sectionPath = pathname.split('/').slice(0, 3).join('/');

  return SECTIONS.map((section) => ({
    ...section,
    label: t(`dispatch.navigation.${section.name}`),
    count: counts[section.name] ?? 0,
    isActive: section.href === sectionPath,
    onPress: () => router.navigate(section.href),
  }));
}
