import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { Switch } from '@/components/core/Switch';
import { autoAssignSettingsSchema, type AutoAssignSettings } from '@/domain/contracts/auto-assign';
import { useSaveAutoAssignSettings } from '@/hooks/auto-assign';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { toIntegerInput } from '@/lib/integer-input';
import { showToast } from '@/store/toast';

export function AutoAssignSheet({
  settings,
  onClose,
}: {
  settings: AutoAssignSettings;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const saveSettings = useSaveAutoAssignSettings();
  const [enabled, setEnabled] = useState(settings.enabled);
  const [delayText, setDelayText] = useState(String(settings.delaySeconds));
  const delaySeconds = enabled ? toIntegerInput(delayText) : settings.delaySeconds;
  const form = useFormSubmit(autoAssignSettingsSchema, { enabled, delaySeconds }, async (newSettings) => {
    await saveSettings.mutateAsync(newSettings);
    onClose();
    showToast(t('dispatch.autoAssign.saved'));
  });

  return (
    <FormSheet
      form={form}
      title={t('dispatch.autoAssign.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Switch
        label={t('dispatch.autoAssign.enabled')}
        description={t('dispatch.autoAssign.enabledHint')}
        checked={enabled}
        onChange={setEnabled}
      />
      {enabled && (
        <Field
          label={t('dispatch.autoAssign.delay')}
          hint={t('dispatch.autoAssign.delayHint')}
          inputMode="numeric"
          value={delayText}
          error={form.getFieldError('delaySeconds')}
          onChangeText={setDelayText}
        />
      )}
      <Banner message={t('dispatch.autoAssign.rules')} />
    </FormSheet>
  );
}
