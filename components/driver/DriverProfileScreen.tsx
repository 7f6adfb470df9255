import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Header } from '@/components/core/Header';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { Section } from '@/components/core/Section';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import { LanguageSwitch } from '@/components/support/LanguageSwitch';
import { SignOutButton } from '@/components/support/SignOutButton';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { LicensePlate } from '@/components/vehicles/LicensePlate';
import { WISH_ICONS } from '@/components/wishes/wish-icons';
import { colors } from '@/constants/theme';
import type { Driver } from '@/domain/contracts/fleet';
import { SEAT_CATEGORIES } from '@/domain/enums';
import { useDriver } from '@/hooks/driver';
import { useFormat } from '@/hooks/use-format';
import { formatPhone } from '@/lib/phone-text';

function DriverProfile({ driver }: { driver: Driver }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getAnswer = (isTrue: boolean) => t(isTrue ? 'driver.profile.yes' : 'driver.profile.no');
  const seatsText = SEAT_CATEGORIES.filter((category) => driver.childSeats[category])
    .map((category) => `${t(`catalog.seatCategory.${category}`)}\u00A0×\u00A0${driver.childSeats[category]}`)
    .join(', ');

  return (
    <>
      <Card padded={false}>
        <ListRow
          leading={<Avatar name={driver.name} />}
          title={driver.name}
          subtitle={formatPhone(driver.phone)}
          trailing={
            driver.rating !== null && (
              <Badge tone="gold" icon="star-filled" label={formatNumber(driver.rating)} />
            )
          }
        />
      </Card>
      <Card>
        <Column align="center">
          <CarIllustration serviceClass={driver.class} width={240} />
          <Column gap="xxs">
            <Text variant="heading" align="center">
              {driver.car}
            </Text>
            <Text variant="caption" color={colors.inkMuted} align="center">
              {t(`catalog.class.${driver.class}`)}
            </Text>
          </Column>
          <LicensePlate plate={driver.plate} size="large" />
        </Column>
      </Card>
      <ListGroup title={t('driver.profile.equipment')}>
        <ListRow
          icon={WISH_ICONS.child_seat}
          title={t('driver.profile.childSeats')}
          subtitle={seatsText}
          value={seatsText ? undefined : getAnswer(false)}
        />
        <ListRow
          icon={WISH_ICONS.pet}
          title={t('driver.profile.pets')}
          value={getAnswer(driver.acceptsPets)}
        />
        <ListRow
          icon={WISH_ICONS.elderly_help}
          title={t('driver.profile.elderlyHelp')}
          value={getAnswer(driver.hasElderlyTraining)}
        />
      </ListGroup>
    </>
  );
}

export function DriverProfileScreen() {
  const { t } = useTranslation();
  const query = useDriver();
  return (
    <Screen
      header={
        <Header
          title={t('driver.profile.title')}
          subtitle={t('driver.profile.hint')}
          backTo="/driver"
          actions={<CallDispatcherButton variant="icon" />}
        />
      }
    >
      <QueryState query={query}>{(driver) => <DriverProfile driver={driver} />}</QueryState>
      <Section title={t('common.language')}>
        <LanguageSwitch />
      </Section>
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          title={t('legal.privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
      </ListGroup>
      <SignOutButton />
    </Screen>
  );
}
