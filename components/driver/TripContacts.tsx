import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChatButton } from '@/components/chat/ChatButton';
import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { colors, space } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import { findWish } from '@/domain/wishes';
import { useCallPhone } from '@/hooks/use-call-phone';
import { formatPhone } from '@/lib/phone-text';

/** The person to pick up comes first. That is the rider, when the ride was booked for someone else. */
function listContacts({ order, nanny }: DriverTrip) {
  const nannyWish = findWish(order.wishes, 'nanny');
  const candidates = [
    { role: order.delivery ? 'sender' : 'passenger', ...(order.rider ?? order.booker) },
    { role: 'recipient', name: order.delivery?.recipientName, phone: order.delivery?.recipientPhone },
    { role: 'nanny', ...nanny },
    { role: 'guardian', name: nannyWish?.guardianName, phone: nannyWish?.guardianPhone },
    { role: 'booker', ...(order.rider && order.booker) },
  ] as const;
  return candidates.flatMap(({ role, name, phone }) =>
    phone ? [{ role, phone, name: name || formatPhone(phone) }] : [],
  );
}

export function TripContacts({ trip }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <ListGroup title={t('driver.contacts.title')}>
      {listContacts(trip).map(({ role, name, phone }) => (
        <ListRow
          key={role}
          title={name}
          subtitle={`${t(`driver.contacts.${role}`)}\n${formatPhone(phone)}`}
          actions={
            <IconButton
              icon="call"
              color={colors.mint}
              label={t('driver.contacts.call', { name })}
              onPress={() => void callPhone(phone)}
              style={styles.call}
            />
          }
        />
      ))}
      <ChatButton tripId={trip.id} style={styles.chat} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  call: { marginRight: space.sm },
  chat: { marginHorizontal: space.lg, marginVertical: space.md },
});
