import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FadeIn } from '@/components/core/FadeIn';
import { Header } from '@/components/core/Header';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Screen } from '@/components/core/Screen';
import { Section } from '@/components/core/Section';
import { LanguageSwitch } from '@/components/support/LanguageSwitch';
import { SignOutButton } from '@/components/support/SignOutButton';
import type { Favorite } from '@/domain/contracts/favorites';
import { useConfig } from '@/hooks/config';
import { useFavorites } from '@/hooks/favorites';
import { usePaymentMethods } from '@/hooks/payment-methods';
import { getPaymentTitle } from '@/lib/payment-text';
import { useSession } from '@/store/session';
import { ProfileHero } from './ProfileHero';
import { SupportPhoneRow } from './SupportPhoneRow';

const LISTED_FAVORITE_COUNT = 3;

function summarizeFavorites(favorites: Favorite[]): string {
  const labels = favorites.slice(0, LISTED_FAVORITE_COUNT).map((favorite) => favorite.label);
  return labels.join(', ') + (favorites.length > LISTED_FAVORITE_COUNT ? '…' : '');
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useSession((session) => session.profile);
  const { data: config } = useConfig();
  const { data: favorites } = useFavorites();
  const { data: paymentMethods } = usePaymentMethods();
  const defaultMethod = paymentMethods?.find((method) => method.isDefault);
  const corporateMethod = paymentMethods?.find((method) => method.kind === 'corporate');
  if (!profile) return null;

  return (
    <Screen edges={['top']} header={<Header title={t('profile.title')} />}>
      <FadeIn>
        <ProfileHero profile={profile} companyName={corporateMethod?.companyName} />
      </FadeIn>
      <ListGroup title={t('profile.groups.ordering')}>
        <ListRow
          icon="star"
          tone="gold"
          title={t('profile.favorites.title')}
          subtitle={favorites && (summarizeFavorites(favorites) || t('profile.favorites.none'))}
          onPress={() => router.push('/favorites')}
        />
        <ListRow
          icon="wallet"
          tone="gold"
          title={t('profile.payment.title')}
          subtitle={defaultMethod && getPaymentTitle(t, defaultMethod)}
          onPress={() => router.push('/payment-methods')}
        />
      </ListGroup>
      <ListGroup title={t('profile.groups.services')}>
        <ListRow
          icon="repeat"
          tone="info"
          title={t('profile.routes')}
          subtitle={t('profile.routesHint')}
          onPress={() => router.push('/routes')}
        />
        <ListRow
          icon="key"
          tone="info"
          title={t('profile.rentals.title')}
          subtitle={t('profile.rentals.hint')}
          onPress={() => router.push('/rentals')}
        />
      </ListGroup>
      <ListGroup title={t('profile.groups.support')}>
        {config && <SupportPhoneRow phone={config.supportPhone} />}
        <ListRow
          icon="chatbubble"
          tone="success"
          title={t('profile.feedback.appTitle')}
          subtitle={t('profile.feedback.appHint')}
          onPress={() => router.push('/feedback')}
        />
      </ListGroup>
      <Section title={t('common.language')}>
        <LanguageSwitch />
      </Section>
      <ListGroup title={t('profile.groups.documents')}>
        <ListRow
          icon="shield-checkmark"
          title={t('legal.privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          icon="document-text"
          title={t('legal.terms.title')}
          onPress={() => router.push('/legal/terms')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash"
          tone="danger"
          title={t('profile.deletion.action')}
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
      <SignOutButton />
    </Screen>
  );
}
