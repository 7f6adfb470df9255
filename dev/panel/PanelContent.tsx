import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Switch } from '@/components/core/Switch';
import type { Role } from '@/domain/enums';
import { useFormat } from '@/hooks/use-format';
import { formatPhone } from '@/lib/phone-text';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import type { DevState } from '../dev-api';
import { useSetFleetSimulated, useTestLogin } from './dev-state';
import { usePanelText } from './panel-text';

const ROLE_ICONS = { passenger: 'person', driver: 'car', dispatcher: 'headset' } as const;
const MAX_SHOWN_MESSAGES = 20;

function showError(error: Error): void {
  showToast(error.message, 'danger');
}

export function PanelContent({ state, onClose }: { state: DevState; onClose: () => void }) {
  const text = usePanelText();
  const { formatTime } = useFormat();
  const currentPhone = useSession((session) => session.profile?.phone);
  const signInAs = useTestLogin();
  const setFleetSimulated = useSetFleetSimulated();

  function handleLogin(role: Role) {
    onClose();
    signInAs(role).catch(showError);
  }

  return (
    <>
      <ListGroup title={text.logins}>
        {state.logins.map(({ role, name, phone }) => (
          <ListRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={text.roles[role]}
            subtitle={`${name}\n${formatPhone(phone)}`}
            selected={phone === currentPhone}
            onPress={() => handleLogin(role)}
          />
        ))}
      </ListGroup>
      <Switch
        label={text.fleet}
        description={text.fleetHint}
        checked={state.isFleetSimulated}
        onChange={(isChecked) => setFleetSimulated.mutate(isChecked, { onError: showError })}
      />
      <ListGroup title={text.messages}>
        {state.messages.length === 0 && <ListRow icon="mail" title={text.noMessages} />}
        {state.messages.slice(0, MAX_SHOWN_MESSAGES).map((message) => (
          <ListRow
            key={message.id}
            title={message.text}
            subtitle={`${formatPhone(message.phone)} · ${formatTime(message.sentAt)}`}
          />
        ))}
      </ListGroup>
    </>
  );
}
