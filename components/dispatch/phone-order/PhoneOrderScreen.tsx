import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { useCaller } from '@/hooks/callers';
import { formatPhone } from '@/lib/phone-text';
import { ConsolePage } from '../ConsolePage';
import { useColumnCount } from '../use-column-count';
import { CallerLookup } from './CallerLookup';
import { CallerWorkspace } from './CallerWorkspace';
import { useCallerDraft } from './use-caller-draft';

export function PhoneOrderScreen() {
  const { t } = useTranslation();
  const isStacked = useColumnCount() === 1;
  const [phone, setPhone] = useState<string>();
  const caller = useCaller(phone).data;
  const { draft, updateDraft } = useCallerDraft(phone);
  const endCall = () => setPhone(undefined);

  if (!caller) {
    return (
      <ConsolePage title={t('dispatch.phoneOrder.title')}>
        <CallerLookup phone={phone} onChange={setPhone} />
      </ConsolePage>
    );
  }
  return (
    <ConsolePage
      scroll={false}
      padded={false}
      title={caller.name || t('dispatch.phoneOrder.title')}
      subtitle={formatPhone(caller.phone)}
      onBack={isStacked ? endCall : undefined}
      actions={
        !isStacked && (
          <Button
            size="small"
            variant="secondary"
            icon="headset"
            label={t('dispatch.phoneOrder.nextCall')}
            onPress={endCall}
          />
        )
      }
    >
      <CallerWorkspace
        key={caller.id}
        caller={caller}
        draft={draft}
        onChangeDraft={updateDraft}
        onEndCall={endCall}
      />
    </ConsolePage>
  );
}
